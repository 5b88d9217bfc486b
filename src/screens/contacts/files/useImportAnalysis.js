import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { analyzeImport } from '../../../store/contacts/analyzeImport';
import { selectHasDownloaded } from '../../../store/sync/syncSelectors';

/** The result of `analyzeImport`. While new `parseOptions` are applied, the previous one stays. */
export function useImportAnalysis(source, parseOptions) {
  const dispatch = useDispatch();
  const hasDownloaded = useSelector(selectHasDownloaded);
  const [result, setResult] = useState({});

  useEffect(() => {
    // Duplicates can only be found once every contact is on the device.
    if (!hasDownloaded) return undefined;
    const controller = new AbortController();
    dispatch(analyzeImport(source, parseOptions, controller.signal)).then(
      (analysis) => setResult({ parseOptions, analysis }),
      (error) => {
        if (controller.signal.aborted) return;
        if (!error.reason) console.error(error);
        setResult({ parseOptions, error });
      },
    );
    return () => controller.abort();
  }, [dispatch, hasDownloaded, parseOptions, source]);

  return {
    analysis: result.analysis,
    error: result.error,
    isLoading: result.parseOptions !== parseOptions,
  };
}

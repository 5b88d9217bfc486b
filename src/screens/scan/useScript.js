import { useSelector } from 'react-redux';

import { useAdapters } from '../../hooks/useAdapters';
import { selectScript } from '../../store/scans/scanSettings';

/** `script` is the one that cards are expected in; `recognizerScript` is the nearest that this device reads. */
export function useScript(event) {
  const { textRecognizer } = useAdapters();
  const script = useSelector((state) => selectScript(state, event));
  const isSupported = textRecognizer.supportedScripts.includes(script);
  return { script, isSupported, recognizerScript: isSupported ? script : 'latin' };
}

import { useSelector } from 'react-redux';

import { chooseScript } from '../../domain/cardParser/chooseScript';
import { useAdapters } from '../../hooks/useAdapters';
import { selectLanguage } from '../../store/deviceSlice';
import { selectChosenScript } from '../../store/scans/scanSettings';

/** `script` is the one that cards are expected in; `recognizerScript` is the nearest that this device reads. */
export function useScript(event) {
  const { textRecognizer } = useAdapters();
  const locale = useSelector(selectLanguage);
  const script =
    useSelector(selectChosenScript) ?? chooseScript({ eventCountry: event?.country, locale });
  const isSupported = textRecognizer.supportedScripts.includes(script);
  return { script, isSupported, recognizerScript: isSupported ? script : 'latin' };
}

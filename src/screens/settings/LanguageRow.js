import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGE_OPTIONS } from '../../hooks/useFieldOptions';
import { selectLanguage } from '../../store/deviceSlice';
import { setLanguage } from '../../store/session/sessionThunks';
import { OptionSettingRow } from './OptionSettingRow';

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  return (
    <OptionSettingRow
      icon="translate"
      title={t('fields.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(value) => dispatch(setLanguage(value))}
    />
  );
}

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { SelectField } from '../../../components/SelectField';
import { COLUMN_FIELDS } from '../../../domain/contactFiles/detectColumnFields';
import { abbreviateText, PreviewSection } from './PreviewSection';

const ENCODINGS = {
  unicode: 'utf-8',
  western: 'windows-1252',
  westernMac: 'macintosh',
  centralEuropean: 'windows-1250',
  cyrillic: 'windows-1251',
  greek: 'windows-1253',
  turkish: 'windows-1254',
  hebrew: 'windows-1255',
  arabic: 'windows-1256',
  chinese: 'gb18030',
  japanese: 'shift_jis',
  korean: 'euc-kr',
};

function ColumnRow({ title, sample, field, onChange }) {
  const { t } = useTranslation('contacts');
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (value) => t([`import.columnFields.${value}`, `fields.${value}`]);
  return (
    <>
      <ListRow
        title={title}
        subtitle={abbreviateText(sample)}
        value={getLabel(field)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={COLUMN_FIELDS.map((value) => ({ value, label: getLabel(value) }))}
          value={field}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The columns that hold values, each with the field that it is read as. */
export function ColumnMapping({ table, columnFields, onChange }) {
  const { t } = useTranslation('contacts');
  const columns = useMemo(() => {
    const findSample = (index) => table.rows.find(({ cells }) => cells[index])?.cells[index];
    return table.headers
      .map((header, index) => ({ header, index, sample: findSample(index) }))
      .filter(({ sample }) => sample);
  }, [table]);

  return (
    <PreviewSection
      title={t('import.columns')}
      items={columns}
      initialCount={8}
      renderItem={({ header, index, sample }) => (
        <ColumnRow
          key={index}
          title={header || t('import.column', { number: index + 1 })}
          sample={sample}
          field={columnFields[index]}
          onChange={(field) =>
            onChange(
              columnFields.map((other, otherIndex) => (otherIndex === index ? field : other)),
            )
          }
        />
      )}
    />
  );
}

export function DateOrderField({ isDayFirst, onChange }) {
  const { t } = useTranslation('contacts');
  const options = [
    { value: true, label: t('import.dayFirst') },
    { value: false, label: t('import.monthFirst') },
  ];
  return (
    <SelectField
      label={t('import.dateOrder')}
      hint={t('import.dateOrderHint')}
      options={options}
      value={isDayFirst}
      onChange={onChange}
    />
  );
}

export function EncodingField({ encoding = null, onChange }) {
  const { t } = useTranslation('contacts');
  const options = Object.entries({ automatic: null, ...ENCODINGS }).map(([name, value]) => ({
    value,
    label: t(`import.encodings.${name}`),
  }));
  return (
    <SelectField
      label={t('import.encoding')}
      hint={t('import.encodingHint')}
      options={options}
      value={encoding}
      onChange={onChange}
    />
  );
}

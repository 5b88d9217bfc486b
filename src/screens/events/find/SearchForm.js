import { getCountryName } from '@metwell/core/countries';
import { regionTextSchema } from '@metwell/core/events/eventSchema';
import { listRegions } from '@metwell/core/regions/regionIndex';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ErrorBanner } from '../../../components/Banner';
import { useValidationMessage } from '../../../components/FormFields';
import { IconButton } from '../../../components/IconButton';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import { useSectorOptions } from '../../../hooks/useFieldOptions';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { selectLatestSearch } from '../../../store/events/eventSearch';
import { selectUser } from '../../../store/session/sessionSlice';
import { createStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { RegionSuggestions } from '../RegionSuggestions';

const MIN_ROW_WIDTH = 325;
const PERMANENT_ERROR_REASONS = ['unknownRegion', 'searchLimitReached'];

export function SearchForm({ error, isPending, onSearch }) {
  const { t, i18n } = useTranslation('events');
  const styles = useStyles();
  const getValidationMessage = useValidationMessage();
  const sectorOptions = useSectorOptions();
  const user = useSelector(selectUser);
  const initialQuery = useSelector(selectLatestSearch) ?? {
    region: getCountryName(user.region, i18n.language),
    sector: user.sector,
  };
  const [region, setRegion] = useState({
    text: initialQuery.region,
    isEditing: false,
    issue: null,
  });
  const [sector, setSector] = useState(initialQuery.sector);
  const [size, handleLayout] = useLayoutSize();
  const isStacked = useIsTextLarge() || size?.width < MIN_ROW_WIDTH;

  function handleSubmit() {
    const result = regionTextSchema.safeParse(region.text);
    setRegion({ text: region.text, issue: result.error?.issues[0] });
    if (!result.success) return;
    Keyboard.dismiss();
    const query = { region: result.data, sector };
    onSearch(query, () => onSearch(query));
  }

  const suggestions = (
    <RegionSuggestions
      text={region.isEditing ? region.text : ''}
      listRegions={listRegions}
      onSelect={(_, text) => setRegion({ text })}
      style={styles.fullRow}
    />
  );

  return (
    <View onLayout={handleLayout} style={styles.form}>
      <TextField
        kind="name"
        label={t('find.region')}
        placeholder={t('find.regionPlaceholder')}
        value={region.text}
        error={getValidationMessage(region.issue)}
        enterKeyHint="search"
        selectTextOnFocus
        onChangeText={(text) => setRegion({ text, isEditing: true })}
        onSubmitEditing={handleSubmit}
        style={isStacked ? styles.fullRow : styles.field}
      />
      {isStacked && suggestions}
      <SelectField
        label={t('fields.sector')}
        options={[{ value: null, label: t('find.allSectors') }, ...sectorOptions]}
        value={sector}
        onChange={setSector}
        style={styles.field}
      />
      <IconButton
        icon="magnify"
        label={t('actions.search')}
        color="onAccent"
        isDisabled={isPending}
        onPress={handleSubmit}
        style={[styles.button, isStacked && styles.centered]}
      />
      {!isStacked && suggestions}
      <ErrorBanner
        error={region.issue ? null : error}
        onRetry={PERMANENT_ERROR_REASONS.includes(error?.reason) ? undefined : handleSubmit}
        style={styles.fullRow}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  form: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.sm },
  fullRow: { width: '100%' },
  centered: { alignSelf: 'center' },
  field: { flex: 1 },
  button: { width: 52, height: 52, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));

import { getCountryName } from '@metwell/core/countries';
import { regionTextSchema } from '@metwell/core/events/eventSchema';
import { suggestRegions } from '@metwell/core/regions/suggestRegions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useValidationMessage } from '../../../components/FormFields';
import { IconButton } from '../../../components/IconButton';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import { useSectorOptions } from '../../../hooks/useFieldOptions';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { selectLatestSearch } from '../../../store/events/eventSearch';
import { selectUser } from '../../../store/session/sessionSlice';
import { createStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { RegionSuggestions } from '../RegionSuggestions';

const MIN_ROW_WIDTH = 325;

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

  const buttonProps = {
    icon: 'magnify',
    label: t('actions.search'),
    isDisabled: isPending,
    onPress: handleSubmit,
  };
  const suggestions = region.isEditing && (
    <RegionSuggestions
      text={region.text}
      suggest={suggestRegions}
      onSelect={(_, text) => setRegion({ text })}
    />
  );

  return (
    <View onLayout={handleLayout} style={styles.form}>
      <View style={isStacked ? styles.form : styles.row}>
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
          style={!isStacked && styles.field}
        />
        {isStacked && suggestions}
        <SelectField
          label={t('fields.sector')}
          options={[{ value: null, label: t('find.allSectors') }, ...sectorOptions]}
          value={sector}
          onChange={setSector}
          style={!isStacked && styles.field}
        />
        {isStacked ? (
          <Button {...buttonProps} />
        ) : (
          <IconButton {...buttonProps} color="onAccent" style={styles.button} />
        )}
      </View>
      {!isStacked && suggestions}
      <ErrorBanner
        error={error}
        onRetry={
          ['unknownRegion', 'searchLimitReached'].includes(error?.reason) ? undefined : handleSubmit
        }
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  form: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flex: 1 },
  button: { width: 52, height: 52, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));

import { listCities } from '@metwell/core/regions/cities';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/FormFields';
import { RegionSuggestions } from '../RegionSuggestions';
import { useEventText } from '../useEventText';

/** Any text is accepted as the city; only a chosen suggestion has coordinates. */
export function CityField({ form: { control, setValue } }) {
  const { t } = useTranslation('events');
  const { formatCity, formatCityName } = useEventText();
  const [isEditing, setIsEditing] = useState(false);
  const [city, country, lat] = useWatch({ control, name: ['city', 'country', 'lat'] });

  function setLocation(location) {
    Object.entries(location).forEach(([field, value]) =>
      setValue(field, value, { shouldDirty: true }),
    );
    setIsEditing(location.lat === null);
  }

  function selectCity({ kind, name, ...position }) {
    setLocation({ ...position, city: formatCityName({ ...position, city: name }) });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="city"
        kind="name"
        label={t('editor.city')}
        hint={
          lat === null
            ? t('editor.cityHint')
            : t('editor.cityLocated', { city: formatCity({ city, country }) })
        }
        onChangeText={(text) => setLocation({ city: text, country: '', lat: null, lng: null })}
      />
      <RegionSuggestions
        text={isEditing ? city : ''}
        listRegions={listCities}
        onSelect={selectCity}
      />
    </>
  );
}

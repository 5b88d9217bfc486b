import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LIBRARIES from '../../../assets/licenses.json';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { isolateLeftToRight, Text } from '../../components/Text';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { FORM_MAX_WIDTH } from '../../theme/tokens';

const DATA_CREDITS = [
  {
    name: '© OpenStreetMap contributors',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: '© OpenMapTiles', license: 'CC BY 4.0', url: 'https://openmaptiles.org/' },
  { name: 'Natural Earth', url: 'https://www.naturalearthdata.com/about/terms-of-use/' },
  { name: 'GeoNames', license: 'CC BY 4.0', url: 'https://www.geonames.org/' },
  { name: 'SCOWL', license: '© Kevin Atkinson', url: 'http://wordlist.aspell.net/' },
  { name: 'Faker', license: 'MIT', url: 'https://fakerjs.dev/' },
  { name: 'confs.tech', license: 'MIT', url: 'https://confs.tech/' },
  { name: 'Unicode CLDR', license: 'Unicode-3.0', url: 'https://www.unicode.org/license.txt' },
  { name: 'Montserrat', license: 'OFL 1.1', url: 'https://openfontlicense.org/' },
  { name: 'Material Design Icons', license: 'Apache-2.0', url: 'https://pictogrammers.com/' },
  { name: 'Google ML Kit', url: 'https://developers.google.com/ml-kit/terms' },
];

export function LicensesScreen() {
  const { t } = useTranslation('account');
  const { browser } = useAdapters();
  const [openLibrary, setOpenLibrary] = useState(null);
  const openUrl = useAsyncAction(browser.openUrl);

  return (
    <Screen title={t('licenses.title')} maxWidth={FORM_MAX_WIDTH}>
      <SectionHeader title={t('licenses.data')} />
      <Card variant="list">
        {DATA_CREDITS.map(({ name, license, url }) => (
          <ListRow
            key={name}
            role="link"
            title={isolateLeftToRight(name)}
            subtitle={license}
            trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
            onPress={() => openUrl.run(url)}
          />
        ))}
      </Card>
      <SectionHeader title={t('licenses.libraries')} />
      <Card variant="list">
        {LIBRARIES.map((library) => (
          <ListRow
            key={library.name}
            title={isolateLeftToRight(library.name)}
            subtitle={library.license}
            onPress={library.notice ? () => setOpenLibrary(library) : undefined}
          />
        ))}
      </Card>
      {openLibrary && (
        <Sheet title={isolateLeftToRight(openLibrary.name)} onClose={() => setOpenLibrary(null)}>
          <Text variant="caption">{openLibrary.notice}</Text>
        </Sheet>
      )}
    </Screen>
  );
}

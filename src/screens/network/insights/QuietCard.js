import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { useOpenContacts } from '../../contacts/useOpenContacts';
import { SuggestionRow } from '../suggestions/SuggestionRow';
import { useSuggestionBuilders } from '../suggestions/useSuggestionBuilders';
import { InsightCard } from './InsightCard';

const VISIBLE_COUNT = 3;

export function QuietCard({ contacts }) {
  const { t } = useTranslation('network');
  const openContacts = useOpenContacts();
  const buildSuggestion = useSuggestionBuilders().quiet;
  const title = t('insights.quiet');
  const action = { label: t('insights.seeAll'), onPress: () => openContacts(title, contacts) };

  return (
    <InsightCard title={title} action={contacts.length > VISIBLE_COUNT && action}>
      {contacts.slice(0, VISIBLE_COUNT).map((contact) => (
        <SuggestionRow key={contact.id} suggestion={buildSuggestion(contact)} />
      ))}
      {contacts.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('suggestions.quiet.empty')}
        </Text>
      )}
    </InsightCard>
  );
}

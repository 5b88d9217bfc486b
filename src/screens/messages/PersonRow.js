import { formatCardSubtitle } from '@metwell/core/card/publishedCard';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useIsTextLarge } from '../../hooks/useTextScale';

/** A `ListRow` for `{ name, title, company }`. Large text takes the avatar's space. */
export function PersonRow({ person, ...rowProps }) {
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      leading={!isTextLarge && <Avatar name={person.name} size={40} />}
      title={person.name}
      subtitle={formatCardSubtitle(person)}
      {...rowProps}
    />
  );
}

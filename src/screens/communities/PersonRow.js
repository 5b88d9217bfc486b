import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';

export function PersonRow({ person: { name, title, company }, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={[title, company].filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}

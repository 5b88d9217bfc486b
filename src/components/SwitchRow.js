import { ListRow } from './ListRow';
import { Switch } from './Switch';

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch label={rowProps.title} value={value} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}

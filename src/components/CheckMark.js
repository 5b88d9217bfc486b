import { Icon } from './Icon';

export function CheckMark({ isChecked }) {
  return isChecked ? (
    <Icon name="check-circle" color="accent" />
  ) : (
    <Icon name="circle-outline" color="inputBorder" />
  );
}

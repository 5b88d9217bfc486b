import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useIsTextLarge } from '../../../hooks/useTextScale';

/** The link at the end of a row. With large text it is `icon`, which leaves room for the row's title. */
export function RowAction({ icon, isLoading, ...buttonProps }) {
  return useIsTextLarge() ? (
    <IconButton icon={icon} color="accent" isDisabled={isLoading} {...buttonProps} />
  ) : (
    <Button variant="link" isLoading={isLoading} {...buttonProps} />
  );
}

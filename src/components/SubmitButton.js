import { ErrorBanner } from './Banner';
import { Button } from './Button';

/** Runs `action`, a result of `useAsyncAction` with `isErrorInline`, and shows its failure above. */
export function SubmitButton({ action, ...buttonProps }) {
  return (
    <>
      <ErrorBanner error={action.error} onRetry={action.run} />
      <Button isLoading={action.isPending} onPress={action.run} {...buttonProps} />
    </>
  );
}

import { ErrorBoundary } from 'react-error-boundary';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';

/** A navigator's `screenLayout`: an error while rendering one screen leaves the others usable. */
export function renderScreenBoundary({ children, navigation }) {
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Screen leading={navigation.canGoBack() ? 'back' : null}>
          <ErrorState error={error} onRetry={resetErrorBoundary} />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

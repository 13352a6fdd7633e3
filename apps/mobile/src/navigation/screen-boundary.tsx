import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { LoadError } from '../ui/query-status';
import { Screen } from '../ui/screen';

function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <LoadError error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** Confines a crash to its screen. */
export function renderScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>;
}

import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column } from './layout';
import { LoadError } from './query-status';
import { useColors } from './theme';

interface LaunchScreenProps {
  error: Error | null;
  onRetry: () => unknown;
}

/** Shown until the stored session and its account are known. */
export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactNode {
  const colors = useColors();
  return (
    <Column fill justify="center" style={{ backgroundColor: colors.page }}>
      {error ? (
        <LoadError error={error} onRetry={onRetry} />
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.accent} />
      )}
    </Column>
  );
}

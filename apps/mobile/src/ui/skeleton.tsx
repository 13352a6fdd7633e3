import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { createThemedStyles, MIN_ROW_HEIGHT, radius } from './theme';

const DEFAULT_HEIGHTS = [MIN_ROW_HEIGHT, MIN_ROW_HEIGHT, MIN_ROW_HEIGHT];

/** `heights` are those of the cards that are loading. */
export function Skeleton({ heights = DEFAULT_HEIGHTS }: { heights?: number[] }): ReactNode {
  const styles = useStyles();
  return (
    <Column accessible gap="lg" role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: radius.card, backgroundColor: colors.mutedTint },
}));

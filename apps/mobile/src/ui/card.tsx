import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, type Space, space } from './theme';

export function Card({ children, gap = 'md' }: PropsWithChildren<{ gap?: Space }>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, { gap: space[gap] }]}>{children}</View>;
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** One row of a virtualized list, drawn so that consecutive rows look like a ListCard. */
export function ListCardSlice({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {!isFirst && <Divider inset />}
      {children}
    </View>
  );
}

export function Divider({ inset = false }: { inset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.divider, inset && styles.inset]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  inset: { marginLeft: space.lg },
}));

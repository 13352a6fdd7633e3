import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCardSlice } from '../../ui/card';
import { Column } from '../../ui/layout';
import { type QueryState, QueryStatus } from '../../ui/query-status';
import { getColumnStyle, ScreenFrame, useRefreshControl } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { RefusedChanges } from './refused-changes';

interface ListSection {
  title?: string;
  /** Each has a key that is unique in the whole list. */
  rows: ReactElement[];
}

interface ListItem {
  section: ListSection;
  row: ReactElement;
}

function renderItem({ item: { section, row } }: { item: ListItem }): ReactElement {
  const isFirst = row === section.rows[0];
  return (
    <View style={styles.column}>
      {isFirst && section.title ? (
        <Text variant="label" color="muted" role="heading" style={styles.title}>
          {section.title}
        </Text>
      ) : null}
      <ListCardSlice isFirst={isFirst} isLast={row === section.rows.at(-1)}>
        {row}
      </ListCardSlice>
    </View>
  );
}

interface AthleteListProps extends PropsWithChildren {
  query: QueryState;
  sections: ListSection[];
}

/** A screen of virtualized rows, below `children` and the roster's sync states. */
export function AthleteList({ query, sections, children }: AthleteListProps): ReactNode {
  const isLoaded = query.data !== undefined;
  const status = <QueryStatus query={query} skeletonHeights={[96, 72, 48, 204]} />;

  return (
    // Above the list, the offline banner would shift the rows each time a weak signal drops.
    <ScreenFrame footer={isLoaded && query.error && status}>
      <FlashList
        data={sections.flatMap((section) => section.rows.map((row) => ({ section, row })))}
        keyExtractor={({ row }) => String(row.key)}
        renderItem={renderItem}
        // Otherwise the list scrolls along with a row that moves to another section.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(query)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md" style={[styles.column, styles.header]}>
            {!isLoaded && status}
            <RefusedChanges />
            {children}
          </Column>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: getColumnStyle(),
  content: { paddingBottom: space.xl },
  header: { paddingTop: space.xs, paddingBottom: space.md },
  title: { paddingTop: space.lg, paddingBottom: space.sm },
});

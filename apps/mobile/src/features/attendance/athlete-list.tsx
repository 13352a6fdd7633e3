import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { type QueryState, QueryStatus } from '../../ui/query-status';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { RefusedChanges } from './refused-changes';

interface AthleteListProps<Athlete> extends PropsWithChildren {
  /** A roster query that has data. */
  query: QueryState;
  sections: { title?: string; athletes: Athlete[] }[];
  renderRow: (athlete: Athlete) => ReactNode;
}

/** A screen of athletes in sections, below `children` and any refused changes. */
export function AthleteList<Athlete extends { athleteId: string }>({
  query,
  sections,
  renderRow,
  children,
}: AthleteListProps<Athlete>): ReactNode {
  const items = sections.flatMap(({ title, athletes }) =>
    athletes.map((athlete, index) => ({ athlete, heading: index === 0 ? title : undefined })),
  );
  return (
    <ListScreen
      items={items}
      getKey={({ athlete }) => athlete.athleteId}
      renderRow={({ athlete, heading }) => (
        <>
          {heading ? (
            <Text variant="label" color="muted" role="heading" style={styles.heading}>
              {heading}
            </Text>
          ) : null}
          {renderRow(athlete)}
        </>
      )}
      // Above the list, the offline banner would shift the rows each time a weak signal drops.
      footer={query.error && <QueryStatus query={query} />}
    >
      <Column gap="md" style={styles.header}>
        <RefusedChanges />
        {children}
      </Column>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.xs },
  heading: { paddingTop: space.lg, paddingHorizontal: space.lg },
});

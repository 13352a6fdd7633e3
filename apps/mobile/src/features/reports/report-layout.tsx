import { useNavigation } from '@react-navigation/native';
import type { Input } from '@runclub/contract';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFileExport } from '../../backend/use-file-export';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import type { QueryState } from '../../ui/query-status';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

const CELL_WIDTH = 68;

export interface ReportRow {
  key: string;
  title: string;
  subtitle?: string;
  /** One for each column. */
  cells: (string | number)[];
  /** The athlete whose history the row opens. */
  athleteId?: string;
}

function Cells({
  values,
  ...textProps
}: ComponentProps<typeof Text> & { values: (string | number)[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="none">
      {values.map((value, index) => (
        <Text key={index} {...textProps} align="right" style={{ minWidth: CELL_WIDTH * fontScale }}>
          {value}
        </Text>
      ))}
    </Row>
  );
}

function TableRow({ row: { title, subtitle, cells, athleteId } }: { row: ReportRow }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Cells values={cells} variant="row" tabular />}
      onPress={athleteId ? () => navigation.navigate('AthleteHistory', { athleteId }) : undefined}
    />
  );
}

interface ReportLayoutProps extends PropsWithChildren {
  query: QueryState;
  /** Stays above the loading and error states. */
  header: ReactNode;
  title: string;
  columns: string[];
  /** Undefined until loaded. */
  rows: ReportRow[] | undefined;
  emptyMessage: string;
  exportInput: Input<'exportReport'>;
}

/** A report's summary, given as `children`, above its table and the table's export. */
export function ReportLayout({
  query,
  header,
  title,
  columns,
  rows,
  emptyMessage,
  exportInput,
  children,
}: ReportLayoutProps): ReactNode {
  const csvExport = useFileExport('exportReport');
  return (
    <ListScreen
      width="wide"
      query={query}
      header={header}
      skeletonHeights={[300, 192]}
      items={rows ?? []}
      getKey={(row) => row.key}
      renderRow={(row) => <TableRow row={row} />}
    >
      {children}
      {rows?.length === 0 && <EmptyState icon={ChartColumn} message={emptyMessage} />}
      {rows && rows.length > 0 && (
        <Column>
          <Row justify="space-between">
            <Text variant="section" role="heading">
              {title}
            </Text>
            <Button
              label="Export CSV"
              icon={Download}
              variant="plain"
              onPress={() => csvExport.mutate(exportInput)}
              isBusy={csvExport.isPending}
            />
          </Row>
          <Row justify="flex-end" style={styles.columnLabels}>
            <Cells values={columns} variant="badge" color="muted" />
          </Row>
        </Column>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ columnLabels: { paddingRight: space.lg } });

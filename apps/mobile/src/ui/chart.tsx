import { type CalendarDate, countDaysBetween } from '@runclub/domain/calendar';
import { formatShortDate } from '@runclub/domain/date-format';
import { formatDuration } from '@runclub/domain/duration';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from './banner';
import { createCountAxis, createTimeAxis } from './chart-axis';
import type { Plot } from './chart-view';
import { Row } from './layout';
import { createLazyComponentHook } from './lazy-component';
import { Text } from './text';
import { space } from './theme';

const useChartView = createLazyComponentHook(() => import('./chart-view'));

const PLOT_HEIGHT = 150;

interface ChartProps {
  /** What a screen reader says in place of the chart. */
  label: string;
  /** At least one, oldest first. */
  points: { date: CalendarDate; value: number }[];
}

function ChartFrame({
  label,
  points,
  plot,
  axisLabels,
}: ChartProps & { plot: Plot; axisLabels: string[] }): ReactNode {
  const { component: ChartView, hasFailed } = useChartView();
  const [width, setWidth] = useState(0);
  const endDates = [...new Set([points[0]?.date, points.at(-1)?.date])];

  return (
    <View accessible role="img" aria-label={label}>
      <View
        testID="chart"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        {hasFailed && <Banner message="The chart didn’t load. It needs a connection." />}
        {ChartView && width > 0 && (
          <ChartView plot={plot} axisLabels={axisLabels} width={width} height={PLOT_HEIGHT} />
        )}
      </View>
      <Row justify={endDates.length > 1 ? 'space-between' : 'center'} style={styles.dates}>
        {endDates.map((date) => (
          <Text key={date} variant="badge" color="muted">
            {date && formatShortDate(date)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

/** Counts at regular intervals, as bars. */
export function CountChart(props: ChartProps): ReactNode {
  const counts = props.points.map((point) => point.value);
  const axis = createCountAxis(counts);
  const heights = counts.map((count) => count / axis.max);
  return (
    <ChartFrame {...props} plot={{ kind: 'bars', heights }} axisLabels={axis.ticks.map(String)} />
  );
}

/** Times in seconds as a line, with points spaced by date and faster ones higher. */
export function TimeChart(props: ChartProps): ReactNode {
  const [first, last] = [props.points[0], props.points.at(-1)];
  if (!first || !last) return null;

  const axis = createTimeAxis(props.points.map((point) => point.value));
  const dayCount = countDaysBetween(first.date, last.date);
  const points = props.points.map(({ date, value }) => ({
    x: dayCount === 0 ? 0.5 : countDaysBetween(first.date, date) / dayCount,
    y: (axis.max - value) / (axis.max - axis.min),
  }));
  const axisLabels = axis.ticks.map(formatDuration).reverse();
  return <ChartFrame {...props} plot={{ kind: 'line', points }} axisLabels={axisLabels} />;
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + space.xl, overflow: 'hidden' },
  dates: { paddingLeft: space.xxl + space.lg, paddingTop: space.xs },
});

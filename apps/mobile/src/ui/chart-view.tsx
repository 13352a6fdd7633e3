/** The only module that imports the chart library. It is loaded lazily, through `chart.tsx`. */
import type { ReactNode } from 'react';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { FONT_FAMILY, space, textVariants, useColors } from './theme';

const AXIS_LABEL_WIDTH = 52;
const MAX_BAR_WIDTH = 48;
const BAR_SHARE_OF_SLOT = 0.7;

/** Heights and coordinates run from 0 at the bottom left to 1 at the top right. */
export type Plot =
  { kind: 'bars'; heights: number[] } | { kind: 'line'; points: { x: number; y: number }[] };

interface ChartViewProps {
  plot: Plot;
  /** One for each gridline, from the bottom. */
  axisLabels: string[];
  width: number;
  height: number;
}

export default function ChartView({ plot, axisLabels, width, height }: ChartViewProps): ReactNode {
  const colors = useColors();
  const plotWidth = width - AXIS_LABEL_WIDTH;
  const sharedProps = {
    width: plotWidth,
    height,
    maxValue: height,
    noOfSections: axisLabels.length - 1,
    yAxisLabelTexts: axisLabels,
    yAxisLabelWidth: AXIS_LABEL_WIDTH,
    yAxisTextStyle: { ...textVariants.badge, fontFamily: FONT_FAMILY, color: colors.muted },
    yAxisThickness: 0,
    xAxisColor: colors.divider,
    xAxisLabelsHeight: 0,
    rulesType: 'solid',
    rulesColor: colors.divider,
    endSpacing: 0,
    disableScroll: true,
  };

  if (plot.kind === 'bars') {
    const slotWidth = plotWidth / plot.heights.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_SHARE_OF_SLOT);
    return (
      <BarChart
        {...sharedProps}
        data={plot.heights.map((barHeight) => ({ value: barHeight * height }))}
        barWidth={barWidth}
        spacing={slotWidth - barWidth}
        initialSpacing={(slotWidth - barWidth) / 2}
        barBorderTopLeftRadius={space.xs}
        barBorderTopRightRadius={space.xs}
        frontColor={colors.accent}
        disablePress
      />
    );
  }

  const { points } = plot;
  const lineWidth = plotWidth - 2 * space.sm;
  return (
    <LineChart
      {...sharedProps}
      data={points.map(({ x, y }, index) => ({
        value: y * height,
        // The distance to the next point.
        spacing: ((points[index + 1]?.x ?? x) - x) * lineWidth,
      }))}
      initialSpacing={space.sm + (points[0]?.x ?? 0) * lineWidth}
      endSpacing={space.sm}
      width={plotWidth - space.sm}
      color={colors.accent}
      thickness={3}
      dataPointsColor={colors.accent}
      dataPointsRadius={5}
    />
  );
}

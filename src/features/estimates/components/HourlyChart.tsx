import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { HourlyForecast } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AccessibleView } from '@/shared/components/AccessibleView';
import { Mirrored } from '@/shared/components/Mirrored';
import { type ColorName, colors, spacing } from '@/shared/theme/tokens';

import { ChartLabel } from './ChartLabel';
import { getAxisTicks } from '../hourlyText';

const LABEL_HEIGHT = 16;
const TICK_LABEL_WIDTH = 72;

type ValueLabel = { y: number; text: string; color?: ColorName };

type Props = {
  hourly: HourlyForecast[];
  height: number;
  tickStepHours: number;
  valueAxisWidth: number;
  valueLabels: ValueLabel[];
  /** What a screen reader says instead of the chart. */
  summary: string;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
  renderPlot: (hourWidth: number) => ReactNode;
};

/** The axes and touch selection of a chart with one column per hour. */
export function HourlyChart({
  hourly,
  height,
  tickStepHours,
  valueAxisWidth,
  valueLabels,
  summary,
  selectedIndex,
  onSelect,
  renderPlot,
}: Props) {
  const localizer = useLocalizer();
  const [chartWidth, setChartWidth] = useState(0);
  const plotWidth = Math.max(chartWidth - valueAxisWidth, 0);
  const hourWidth = plotWidth / hourly.length;

  function selectTouchedHour(event: GestureResponderEvent) {
    const { locationX } = event.nativeEvent;
    const distanceFromStart = localizer.isRightToLeft ? chartWidth - locationX : locationX;
    const index = Math.floor(distanceFromStart / hourWidth);
    onSelect(Math.min(Math.max(index, 0), hourly.length - 1));
  }

  return (
    <AccessibleView
      role="img"
      aria-label={summary}
      onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectTouchedHour}
      onResponderRelease={selectTouchedHour}
      onResponderTerminate={() => onSelect(null)}
      style={[styles.chart, { height: height + spacing.sm + LABEL_HEIGHT }]}
    >
      {plotWidth > 0 && (
        <>
          <Mirrored>
            <Svg width={plotWidth} height={height}>
              {renderPlot(hourWidth)}
              {selectedIndex !== null && (
                <Rect
                  x={selectedIndex * hourWidth}
                  width={hourWidth}
                  height={height}
                  rx={2}
                  fill={colors.text}
                  opacity={0.2}
                />
              )}
            </Svg>
          </Mirrored>
          {valueLabels.map(({ y, text, color }) => (
            <ChartLabel
              key={y}
              color={color}
              style={[styles.valueLabel, { top: y - LABEL_HEIGHT / 2 }]}
            >
              {text}
            </ChartLabel>
          ))}
          <ChartLabel style={styles.nowLabel}>{localizer.t('time.now')}</ChartLabel>
          {getAxisTicks(hourly, tickStepHours, localizer).map(({ index, label }) => (
            <ChartLabel
              key={index}
              style={[
                styles.tickLabel,
                { start: (index + 0.5) * hourWidth - TICK_LABEL_WIDTH / 2 },
              ]}
            >
              {label}
            </ChartLabel>
          ))}
        </>
      )}
    </AccessibleView>
  );
}

const styles = StyleSheet.create({
  // `box-only` makes locationX relative to the chart, whichever child is under the finger.
  chart: { alignItems: 'flex-start', pointerEvents: 'box-only' },
  valueLabel: { position: 'absolute', end: 0 },
  nowLabel: { position: 'absolute', bottom: 0, start: 0 },
  tickLabel: { position: 'absolute', bottom: 0, width: TICK_LABEL_WIDTH, textAlign: 'center' },
});

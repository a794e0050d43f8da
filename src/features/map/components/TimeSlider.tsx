import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { getHourTime } from '@/core/time/lisbonTime';
import { useNow } from '@/core/time/useNow';
import { ChartLabel } from '@/features/estimates/components/ChartLabel';
import type { SpotWithCondition } from '@/features/spots/hooks/useSpots';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { applyOpacity, colors, radii, spacing } from '@/shared/theme/tokens';

import {
  createTimeline,
  formatDryCount,
  formatTimelineSummary,
  MAX_HOUR_OFFSET,
} from '../timeline';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 28;
const THUMB_SIZE = 22;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  spots: SpotWithCondition[];
  hourOffset: number;
  onChange: (hourOffset: number) => void;
};

/** Selects an hour from now to MAX_HOUR_OFFSET, under one bar per hour for its dry count. */
export function TimeSlider({ spots, hourOffset, onChange }: Props) {
  const localizer = useLocalizer();
  const { t, formatHour, language, isRightToLeft } = localizer;
  const now = useNow();
  const [width, setWidth] = useState(1);
  const timeline = createTimeline(spots, now);
  const maxDryCount = Math.max(...timeline.map((hour) => hour.dryCount), 1);
  const timeLabel = hourOffset === 0 ? t('time.now') : formatOffset(hourOffset);

  function formatOffset(offset: number): string {
    return formatHour(getHourTime(now, offset));
  }

  function selectHour(requestedOffset: number) {
    const nextOffset = Math.min(Math.max(requestedOffset, 0), MAX_HOUR_OFFSET);
    if (nextOffset !== hourOffset) {
      void Haptics.selectionAsync();
      onChange(nextOffset);
    }
  }

  function selectTouchedHour({ x }: { x: number }) {
    const distanceFromStart = isRightToLeft ? width - x : x;
    selectHour(Math.floor((distanceFromStart / width) * timeline.length));
  }

  const panGesture = Gesture.Pan()
    .withTestId('time-slider')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(selectTouchedHour)
    .onUpdate(selectTouchedHour);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{timeLabel}</AppText>
        <AppText variant="label" color="secondaryText" style={styles.summary}>
          {formatTimelineSummary(timeline, localizer)}
        </AppText>
      </View>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          accessibilityLanguage={language}
          // On iOS, `role="slider"` does not set the trait that lets VoiceOver adjust the value.
          accessibilityRole="adjustable"
          aria-label={t('map.forecastTime')}
          aria-valuemin={0}
          aria-valuemax={MAX_HOUR_OFFSET}
          aria-valuenow={hourOffset}
          aria-valuetext={`${timeLabel}, ${formatDryCount(spots, hourOffset, t)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectHour(hourOffset + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <View style={styles.columns}>
            <View style={styles.track} />
            {timeline.map(({ dryCount }, index) => (
              <View key={index} style={styles.column}>
                <View
                  style={[
                    styles.bar,
                    index === hourOffset && styles.selectedBar,
                    dryCount === 0 && styles.emptyBar,
                    {
                      height:
                        MIN_BAR_HEIGHT +
                        ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * dryCount) / maxDryCount,
                    },
                  ]}
                />
                <View style={[styles.thumbSlot, index === hourOffset && styles.thumb]} />
              </View>
            ))}
          </View>
          <View style={styles.ticks}>
            <ChartLabel style={styles.tick}>{t('time.now')}</ChartLabel>
            <ChartLabel style={[styles.tick, styles.innerTick]}>{formatOffset(4)}</ChartLabel>
            <View style={styles.column} />
            <ChartLabel style={[styles.tick, styles.innerTick]}>{formatOffset(8)}</ChartLabel>
            <View style={[styles.tick, styles.lastTick]}>
              <ChartLabel>{formatOffset(MAX_HOUR_OFFSET)}</ChartLabel>
            </View>
          </View>
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  summary: { flexShrink: 1 },
  columns: { flexDirection: 'row', height: MAX_BAR_HEIGHT + spacing.xs + THUMB_SIZE },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: { width: '84%', borderRadius: spacing.xs, backgroundColor: applyOpacity(colors.dry, 0.35) },
  selectedBar: { backgroundColor: colors.dry },
  emptyBar: { backgroundColor: colors.raised },
  track: {
    position: 'absolute',
    start: 2,
    end: 2,
    bottom: THUMB_SIZE / 2 - 2,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.muted, 0.6),
  },
  thumbSlot: { width: THUMB_SIZE, height: THUMB_SIZE },
  thumb: { borderRadius: THUMB_SIZE / 2, backgroundColor: colors.accent },
  // The flex values count columns, which centres each inner label under its hour.
  ticks: { flexDirection: 'row', marginTop: 2 },
  tick: { flex: 3 },
  innerTick: { textAlign: 'center' },
  lastTick: { alignItems: 'flex-end' },
});

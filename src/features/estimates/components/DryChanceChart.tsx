import { useState } from 'react';
import { Line, Rect } from 'react-native-svg';

import type { HourlyForecast } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { joinDetails } from '@/shared/text';
import { colors } from '@/shared/theme/tokens';

import { HourlyChart } from './HourlyChart';
import { describeStateChanges } from '../hourlyText';

const HOUR_COUNT = 24;
const DRY_CHANCE_THRESHOLD = 0.7;
const PLOT_HEIGHT = 92;
const THRESHOLD_Y = PLOT_HEIGHT * (1 - DRY_CHANCE_THRESHOLD);
const MIN_BAR_HEIGHT = 4;
const BAR_GAP = 2.5;

type Props = { hourly: HourlyForecast[]; memberCount: number };

export function DryChanceChart({ hourly, memberCount }: Props) {
  const localizer = useLocalizer();
  const { t, formatDayTime, formatPercent } = localizer;
  const now = useNow();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const entries = hourly.slice(0, HOUR_COUNT);
  const selectedEntry = selectedIndex === null ? undefined : entries[selectedIndex];
  const chances = entries.map((entry) => entry.dryChance);
  const summary = t('estimates.dryChanceSummary', {
    minimum: formatPercent(Math.min(...chances)),
    maximum: formatPercent(Math.max(...chances)),
  });

  function renderPlot(hourWidth: number) {
    return (
      <>
        {entries.map((entry, index) => {
          const barHeight = Math.max(entry.dryChance * PLOT_HEIGHT, MIN_BAR_HEIGHT);
          return (
            <Rect
              key={entry.hour}
              x={index * hourWidth + BAR_GAP / 2}
              y={PLOT_HEIGHT - barHeight}
              width={hourWidth - BAR_GAP}
              height={barHeight}
              rx={2.5}
              fill={entry.state === 'dry' ? colors.dry : colors.muted}
            />
          );
        })}
        <Line
          x1={0}
          x2={entries.length * hourWidth}
          y1={THRESHOLD_Y}
          y2={THRESHOLD_Y}
          stroke={colors.secondaryText}
          strokeDasharray="3 4"
        />
      </>
    );
  }

  return (
    <Card>
      <HourlyChart
        hourly={entries}
        height={PLOT_HEIGHT}
        tickStepHours={6}
        valueAxisWidth={36}
        valueLabels={[{ y: THRESHOLD_Y, text: formatPercent(DRY_CHANCE_THRESHOLD) }]}
        summary={[summary, ...describeStateChanges(entries, localizer)].join(', ')}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        renderPlot={renderPlot}
      />
      <AppText variant="caption" color={selectedEntry ? 'text' : 'secondaryText'}>
        {selectedEntry
          ? joinDetails([
              formatDayTime(Date.parse(selectedEntry.hour), now),
              t('estimates.dryChance', { chance: formatPercent(selectedEntry.dryChance) }),
            ])
          : t('estimates.memberCount', { count: memberCount })}
      </AppText>
    </Card>
  );
}

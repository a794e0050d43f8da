import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HourlyForecast } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import type { Coordinate } from '@/shared/geography';
import { type ColorName, colors, radii, spacing } from '@/shared/theme/tokens';

import { HourlyChart } from './HourlyChart';
import { WeatherPlot } from './WeatherPlot';
import { createWeatherScales, WEATHER_PLOT_HEIGHT } from '../weatherScales';

type Props = { hourly: HourlyForecast[]; position: Coordinate };

export function WeatherChart({ hourly, position }: Props) {
  const { t, formatDayTime, formatPercent, formatRain, formatTemperature, formatWindSpeed } =
    useLocalizer();
  const now = useNow();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedEntry = selectedIndex === null ? undefined : hourly[selectedIndex];
  const scales = createWeatherScales(hourly);
  const { temperature, wind, rain } = scales;

  return (
    <Card>
      <HourlyChart
        hourly={hourly}
        height={WEATHER_PLOT_HEIGHT}
        tickStepHours={12}
        valueAxisWidth={56}
        valueLabels={[
          { y: temperature.top, text: formatTemperature(temperature.maximum), color: 'text' },
          { y: temperature.bottom, text: formatTemperature(temperature.minimum), color: 'text' },
          { y: wind.top, text: formatWindSpeed(wind.maximum), color: 'wind' },
          { y: rain.top, text: formatRain(rain.maximum), color: 'rain' },
        ]}
        summary={t('estimates.weatherSummary', {
          minimum: formatTemperature(temperature.minimum),
          maximum: formatTemperature(Math.max(...hourly.map((entry) => entry.tempC))),
          wind: formatWindSpeed(Math.max(...hourly.map((entry) => entry.windKmh))),
          rain: formatRain(hourly.reduce((total, entry) => total + entry.rainMm, 0)),
        })}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        renderPlot={(hourWidth) => (
          <WeatherPlot hourly={hourly} scales={scales} hourWidth={hourWidth} position={position} />
        )}
      />
      {selectedEntry ? (
        <View style={styles.legend}>
          <AppText variant="caption">{formatDayTime(Date.parse(selectedEntry.hour), now)}</AppText>
          <LegendItem color="text" label={formatTemperature(selectedEntry.tempC)} />
          <LegendItem color="wind" label={formatWindSpeed(selectedEntry.windKmh)} />
          <LegendItem
            color="rain"
            label={`${formatRain(selectedEntry.rainMm)} (${formatPercent(selectedEntry.rainChance)})`}
          />
        </View>
      ) : (
        <View style={styles.legend}>
          <LegendItem color="text" label={t('estimates.temperature')} />
          <LegendItem color="wind" label={t('estimates.wind')} />
          <LegendItem color="rain" label={t('estimates.rain')} />
        </View>
      )}
    </Card>
  );
}

function LegendItem({ color, label }: { color: ColorName; label: string }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});

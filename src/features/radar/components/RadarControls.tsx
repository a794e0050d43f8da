import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { ChartLabel } from '@/features/estimates/components/ChartLabel';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { colors, radarColors, radii, spacing } from '@/shared/theme/tokens';

import type { Radar } from '../hooks/useRadar';

const MESSAGE_KEYS = {
  loading: 'common.loading',
  noRain: 'radar.noRain',
  noRecentFrame: 'radar.noRecentFrame',
  error: 'radar.loadError',
} as const;

type Props = { radar: Radar };

/** Play and pause, the frame's time and the legend, or the reason that no frame is shown. */
export function RadarControls({ radar }: Props) {
  const { t, formatClockTime } = useLocalizer();
  const message =
    radar.status === 'hidden' || radar.status === 'ready'
      ? undefined
      : t(MESSAGE_KEYS[radar.status]);
  useAnnouncement(message);
  if (radar.status === 'hidden') {
    return null;
  }
  if (radar.status !== 'ready') {
    return (
      <Card style={styles.pill}>
        {radar.status === 'loading' && <ActivityIndicator aria-hidden color={colors.rain} />}
        {radar.status === 'noRain' && <CloudOff size={18} color={colors.secondaryText} />}
        {radar.status === 'noRecentFrame' && <Clock size={18} color={colors.secondaryText} />}
        {radar.status === 'error' && (
          <IconButton
            icon={RefreshCw}
            label={t('common.retry')}
            onPress={radar.retry}
            style={styles.button}
          />
        )}
        <AppText role="status" variant="label" style={styles.message}>
          {message}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.pill}>
      <IconButton
        icon={radar.isPlaying ? Pause : Play}
        label={t(radar.isPlaying ? 'radar.pause' : 'radar.play')}
        onPress={radar.togglePlayback}
        style={styles.button}
      />
      <AppText variant="labelStrong" style={styles.time}>
        {formatClockTime(radar.frame.time)}
      </AppText>
      <View style={styles.legend}>
        <View style={styles.ramp}>
          {radarColors.map((color) => (
            <View key={color} style={[styles.rampStep, { backgroundColor: color }]} />
          ))}
        </View>
        <View style={styles.rampLabels}>
          <ChartLabel style={styles.rampLabel}>{t('radar.lightRain')}</ChartLabel>
          <ChartLabel style={styles.rampLabel}>{t('radar.heavyRain')}</ChartLabel>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 48,
    paddingVertical: 0,
    paddingEnd: spacing.md,
    borderRadius: spacing.xl,
  },
  button: { marginStart: -spacing.lg, marginEnd: -spacing.md, borderWidth: 0 },
  message: { flexShrink: 1 },
  time: { flexShrink: 1, fontVariant: ['tabular-nums'], pointerEvents: 'none' },
  legend: { gap: 2, paddingTop: spacing.xs },
  ramp: { flexDirection: 'row', overflow: 'hidden', borderRadius: radii.pill },
  rampStep: { flex: 1, height: 6 },
  rampLabels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  rampLabel: { fontSize: 11 },
});

import { LinearGradient } from 'expo-linear-gradient';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { AppText } from '@/shared/components/AppText';
import { cardStyle } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import type { Coordinate } from '@/shared/geography';
import { useIsTextLarge } from '@/shared/hooks/useIsTextLarge';
import { bindUnits } from '@/shared/text';
import { applyOpacity, colors, spacing } from '@/shared/theme/tokens';

import { StateBadge } from './StateBadge';
import type { Condition } from '../condition';
import { getSunset } from '../daylight';
import { formatHeadline, formatOutlookDetail } from '../outlookText';

type Props = { condition: Condition; position: Coordinate; children?: ReactNode };

export function ConditionCard({ condition, position, children }: Props) {
  const localizer = useLocalizer();
  const { t, formatAge, formatDayTime, formatRain } = localizer;
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  const { state, outlook, reportedAt, computedAt, lastRain } = condition;

  const sentences = [formatOutlookDetail(condition, now, localizer)];
  if (state === 'dry' || outlook.kind === 'drying') {
    const sunset = getSunset(outlook.kind === 'drying' ? outlook.dryAt : now, position);
    sentences.push(t('estimates.sunset', { time: formatDayTime(sunset, now) }));
  }

  return (
    <LinearGradient
      colors={[applyOpacity(colors[state], 0.14), applyOpacity(colors[state], 0)]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.5, y: 0.8 }}
      style={[cardStyle, styles.card]}
    >
      <View style={styles.header}>
        <StateBadge state={state} isReported={reportedAt !== null} />
        <AppText variant="bodyStrong" color={state} style={styles.state}>
          {t(`states.${state}`)}
        </AppText>
        {computedAt !== null && (
          <AppText variant="caption" color="secondaryText">
            {reportedAt === null
              ? t('estimates.estimateAge', { age: formatAge(computedAt, now) })
              : t('estimates.reportAge', { age: formatAge(reportedAt, now) })}
          </AppText>
        )}
      </View>
      <View>
        <AppText variant={isTextLarge ? 'title' : 'display'}>
          {bindUnits(formatHeadline(condition, now, localizer))}
        </AppText>
        <AppText variant="label">{sentences.join(' ')}</AppText>
      </View>
      {condition.isReportedClosed && <IconText icon={Lock} text={t('estimates.reportedClosed')} />}
      {lastRain && (
        <IconText
          icon={CloudRain}
          text={
            lastRain.endedAt === null
              ? t('estimates.ongoingRain', { amount: formatRain(lastRain.amountMm) })
              : t('estimates.lastRain', {
                  amount: formatRain(lastRain.amountMm),
                  time: formatDayTime(Date.parse(lastRain.endedAt), now),
                })
          }
        />
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, overflow: 'hidden' },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  state: { flexGrow: 1, fontSize: 18 },
});

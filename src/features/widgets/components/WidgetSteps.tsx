import { StyleSheet } from 'react-native';

import { useAdapters } from '@/core/adapters/useAdapters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AccessibleView } from '@/shared/components/AccessibleView';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import { spacing } from '@/shared/theme/tokens';

const STEPS = ['open', 'add', 'choose'] as const;

export function WidgetSteps() {
  const { t } = useLocalizer();
  const { platform } = useAdapters().widgetHost;
  return (
    <Section title={t('widgets.stepsTitle')}>
      <Card>
        {STEPS.map((step, index) => (
          <AccessibleView key={step} style={styles.step}>
            <AppText variant="bodyStrong" color="accent">
              {index + 1}
            </AppText>
            <AppText style={styles.text}>{t(`widgets.steps.${platform}.${step}`)}</AppText>
          </AccessibleView>
        ))}
        <AppText variant="label" color="secondaryText">
          {t(`widgets.steps.${platform}.lockScreen`)}
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});

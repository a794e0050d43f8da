import { useLocalizer } from '@/core/i18n/useLocalizer';
import { LinkRow } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { Section } from '@/shared/components/Section';
import { type Credit, DESIGN_CREDITS, SPOT_CREDITS, WEATHER_CREDITS } from '@/shared/credits';

export function CreditsScreen() {
  const { t } = useLocalizer();
  return (
    <Screen>
      <ScreenHeader navigation="back" title={t('credits.title')} />
      <ScreenContent>
        <CreditSection title={t('credits.weather')} credits={WEATHER_CREDITS} />
        <CreditSection title={t('tabs.spots')} credits={SPOT_CREDITS} />
        <CreditSection title={t('credits.design')} credits={DESIGN_CREDITS} />
      </ScreenContent>
    </Screen>
  );
}

function CreditSection({ title, credits }: { title: string; credits: Credit[] }) {
  const { t } = useLocalizer();
  return (
    <Section title={title}>
      <RowGroup>
        {credits.map(({ name, url, descriptionKey }) => (
          <LinkRow key={name} title={name} description={t(descriptionKey)} url={url} />
        ))}
      </RowGroup>
    </Section>
  );
}

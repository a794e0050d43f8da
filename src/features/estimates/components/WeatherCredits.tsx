import * as Linking from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { WEATHER_CREDITS } from '@/shared/credits';
import { MIN_TOUCH_SIZE, spacing } from '@/shared/theme/tokens';

/** The attribution that the weather providers' terms require beside their data. */
export function WeatherCredits() {
  const { t } = useLocalizer();
  return (
    <View>
      <AppText variant="caption" color="secondaryText">
        {t('credits.weatherSummary')}
      </AppText>
      <View style={styles.links}>
        {WEATHER_CREDITS.map(({ name, url }) => (
          <Touchable
            key={name}
            role="link"
            onPress={() => void Linking.openURL(url)}
            style={styles.link}
          >
            <AppText variant="caption" color="accent">
              {name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  link: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});

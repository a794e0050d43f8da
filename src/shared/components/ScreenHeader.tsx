import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useIsTextLarge } from '@/shared/hooks/useIsTextLarge';
import { navigateBack } from '@/shared/navigation';
import { maxFontScales, MIN_TOUCH_SIZE, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title?: string;
  subtitle?: string;
  /** Replaces a title that has scrolled away with the content. Large text leaves no room for it. */
  compactTitle?: string;
  /** `back` for a pushed screen, `close` for a form; tabs have neither. */
  navigation?: 'back' | 'close';
  /** Icon buttons at the end of the header. */
  children?: ReactNode;
};

export function ScreenHeader({ title, subtitle, compactTitle, navigation, children }: Props) {
  const { t } = useLocalizer();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.header}>
      {navigation === 'back' && (
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigateBack} />
      )}
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText role="heading" variant={isTextLarge ? 'heading' : 'title'}>
            {title}
          </AppText>
        )}
        {compactTitle !== undefined && !isTextLarge && (
          <AppText variant="bodyStrong">{compactTitle}</AppText>
        )}
        {subtitle !== undefined && (
          <AppText
            variant="label"
            color="secondaryText"
            maxFontSizeMultiplier={maxFontScales.fixedPanel}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
      {navigation === 'close' && (
        <IconButton icon={X} label={t('common.close')} onPress={navigateBack} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});

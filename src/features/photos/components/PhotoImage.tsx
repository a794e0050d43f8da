import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useIsOnline } from '@/core/network/connectivity';
import { AppText } from '@/shared/components/AppText';
import { colors, maxFontScales, spacing } from '@/shared/theme/tokens';

type Props = { uri: string | undefined; contentFit: 'cover' | 'contain' };

/** A photo that fills its parent. A failed load is repeated when connectivity changes. */
export function PhotoImage({ uri, contentFit }: Props) {
  const { t } = useLocalizer();
  const isOnline = useIsOnline();
  const [failedLoad, setFailedLoad] = useState<{ uri?: string; isOnline: boolean }>();

  if (failedLoad?.isOnline === isOnline && failedLoad.uri === uri) {
    return <MissingPhoto message={t('common.loadErrorTitle')} />;
  }
  return (
    <Image
      accessibilityLabel=""
      source={uri}
      contentFit={contentFit}
      // The disk cache ignores Cache-Control, so it would keep a photo after its expiry.
      cachePolicy="memory"
      onError={() => setFailedLoad({ uri, isOnline })}
      style={styles.image}
    />
  );
}

export function MissingPhoto({ message }: { message: string }) {
  return (
    <View style={styles.missingPhoto}>
      <ImageOff size={20} color={colors.secondaryText} />
      <AppText
        maxFontSizeMultiplier={maxFontScales.fixedPanel}
        variant="caption"
        color="secondaryText"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0 },
  missingPhoto: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  message: { textAlign: 'center' },
});

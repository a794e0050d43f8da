import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Touchable } from '@/shared/components/Touchable';
import { colors, radii, spacing } from '@/shared/theme/tokens';

import { MissingPhoto, PhotoImage } from './PhotoImage';

const THUMBNAIL_SIZE = 100;

type Props = {
  uris: (string | undefined)[];
  expiredCount?: number;
  onPhotoPress: (index: number) => void;
};

export function PhotoGrid({ uris, expiredCount = 0, onPhotoPress }: Props) {
  const { t } = useLocalizer();
  if (uris.length + expiredCount === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {uris.map((uri, index) => (
        <Touchable
          key={index}
          aria-label={t('photos.position', { number: index + 1, total: uris.length })}
          onPress={() => onPhotoPress(index)}
          style={styles.slot}
        >
          <PhotoImage uri={uri} contentFit="cover" />
        </Touchable>
      ))}
      {Array.from({ length: expiredCount }, (_, index) => (
        <View key={index} style={styles.slot}>
          <MissingPhoto message={t('photos.expired')} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  slot: {
    width: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});

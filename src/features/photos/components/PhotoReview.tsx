import { usePreventRemove } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { ActivityIndicator, type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AccessibleView } from '@/shared/components/AccessibleView';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import type { Size } from '@/shared/geometry';
import { applyOpacity, colors } from '@/shared/theme/tokens';

import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';
import { usePhotoUris } from '../hooks/usePhotoUris';
import type { PhotoDraft } from '../photoDraft';
import { getTappedRegion } from '../regions';

type Props = { draft: PhotoDraft; index: number };

/**
 * Covers its parent with one photo, in which a tap blurs a region.
 * It is not a Modal, because iOS cannot present one while the image picker is being dismissed.
 */
export function PhotoReview({ draft, index }: Props) {
  const { t } = useLocalizer();
  const { photos, isBusy, setReviewIndex } = draft;
  const photo = photos[index]!;
  const [uri] = usePhotoUris([photo.path]);
  const [viewSize, setViewSize] = useState<Size>();

  function closeReview() {
    setReviewIndex(null);
  }

  usePreventRemove(true, closeReview);

  function handleTap({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const region = viewSize && getTappedRegion({ x: locationX, y: locationY }, viewSize, photo);
    if (region) {
      void draft.blurTappedRegion(photo, region);
    }
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <PhotoFrame
        index={index}
        photoCount={photos.length}
        hint={t('photos.reviewHint')}
        onClose={closeReview}
        actions={
          <>
            <IconButton
              icon={Trash}
              label={t('photos.remove')}
              disabled={isBusy}
              onPress={() => draft.removePhoto(photo)}
            />
            <IconButton
              icon={Undo}
              label={t('photos.undo')}
              disabled={isBusy || !photo.previousVersion}
              onPress={() => draft.undoBlur(photo)}
            />
            <Button
              label={t(index < photos.length - 1 ? 'photos.next' : 'photos.done')}
              disabled={isBusy}
              onPress={() => setReviewIndex(index + 1)}
              style={styles.expanded}
            />
          </>
        }
      >
        <AccessibleView
          role="img"
          aria-label={t('photos.reviewHint')}
          onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
          onStartShouldSetResponder={() => !isBusy}
          onResponderRelease={handleTap}
          style={styles.tapArea}
        >
          <PhotoImage uri={uri} contentFit="contain" />
          {isBusy && (
            <ActivityIndicator
              aria-hidden
              size="large"
              color={colors.accent}
              style={styles.spinner}
            />
          )}
        </AccessibleView>
      </PhotoFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  // With box-only, a tap's location is relative to this view and not to a child.
  tapArea: { flex: 1, pointerEvents: 'box-only' },
  spinner: { flex: 1, backgroundColor: applyOpacity(colors.background, 0.3) },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { IconButton } from '@/shared/components/IconButton';

import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

type Props = { uris: (string | undefined)[]; initialIndex: number; onClose: () => void };

export function PhotoViewer({ uris, initialIndex, onClose }: Props) {
  const { t, isRightToLeft } = useLocalizer();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState<number>();
  const listRef = useRef<FlatList>(null);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);

  function showPhoto(index: number) {
    setVisibleIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photos.position', { number: visibleIndex + 1, total: uris.length })}
      onRequestClose={onClose}
    >
      <PhotoFrame
        index={visibleIndex}
        photoCount={uris.length}
        onClose={onClose}
        actions={
          uris.length > 1 && (
            <>
              <IconButton
                icon={ChevronLeft}
                label={t('photos.previous')}
                disabled={visibleIndex === 0}
                onPress={() => showPhoto(visibleIndex - 1)}
              />
              <IconButton
                icon={ChevronRight}
                label={t('photos.next')}
                disabled={visibleIndex === uris.length - 1}
                onPress={() => showPhoto(visibleIndex + 1)}
              />
            </>
          )
        }
      >
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={uris}
          keyExtractor={(_, index) => String(index)}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems }) =>
            setVisibleIndex((index) => viewableItems[0]?.index ?? index)
          }
          renderItem={({ item: uri }) => (
            <View style={{ width, height }}>
              <PhotoImage uri={uri} contentFit="contain" />
            </View>
          )}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          // FlatList computes offsets from I18nManager, which is always left to right.
          inverted={isRightToLeft}
          style={[styles.list, { direction: 'ltr' }]}
        />
      </PhotoFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});

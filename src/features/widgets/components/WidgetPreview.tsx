import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { WidgetDrawing, WidgetElement } from '@/core/adapters/widgetHost/WidgetDrawing';
import { AccessibleView } from '@/shared/components/AccessibleView';
import { HEADLINE_FONT_FAMILY } from '@/shared/theme/tokens';

type Props = { drawing: WidgetDrawing };

export function WidgetPreview({ drawing }: Props) {
  const { width, height, cornerRadius, elements, accessibilityLabel } = drawing;
  return (
    <AccessibleView
      role="img"
      aria-label={accessibilityLabel}
      // The layout has already mirrored its frames for right-to-left languages.
      style={{ width, height, borderRadius: cornerRadius, overflow: 'hidden', direction: 'ltr' }}
    >
      {elements.map((element, index) => (
        <View key={index} style={[styles.element, element.frame]}>
          <ElementContent element={element} />
        </View>
      ))}
    </AccessibleView>
  );
}

function ElementContent({ element }: { element: WidgetElement }) {
  switch (element.type) {
    case 'svg':
      return <SvgXml xml={element.svg} width="100%" height="100%" />;
    case 'image':
      return (
        <Image
          accessibilityLabel=""
          source={element.image.dataUri}
          cachePolicy="none"
          style={styles.image}
        />
      );
    case 'text': {
      const { text, font, fontSize, color, textAlign } = element;
      const lineHeight = element.frame.height / element.lineCount;
      return (
        <Text
          allowFontScaling={false}
          style={[fontStyles[font], { fontSize, lineHeight, color, textAlign }]}
        >
          {text}
        </Text>
      );
    }
  }
}

const fontStyles = StyleSheet.create({
  regular: { fontWeight: '400' },
  bold: { fontWeight: '700' },
  serif: { fontFamily: HEADLINE_FONT_FAMILY },
});

const styles = StyleSheet.create({
  element: { position: 'absolute' },
  image: { flex: 1 },
});

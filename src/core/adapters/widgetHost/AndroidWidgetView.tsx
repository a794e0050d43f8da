// The library calls these components as plain functions, so they cannot use the compiler's hooks.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { Frame, WidgetDrawing, WidgetElement, WidgetFont } from './WidgetDrawing';

// Android finds a font by its file name.
const fontStyles: Record<WidgetFont, TextWidgetStyle> = {
  regular: {},
  bold: { fontWeight: '700' },
  serif: { fontFamily: 'Fraunces_700Bold', fontWeight: '700' },
};

function getFrameStyle({ left, top, width, height }: Frame) {
  return { marginLeft: left, marginTop: top, width, height };
}

function renderElement(element: WidgetElement, index: number): ReactElement {
  const frameStyle = getFrameStyle(element.frame);
  switch (element.type) {
    case 'svg':
      return <SvgWidget key={index} svg={element.svg} style={frameStyle} />;
    case 'image': {
      // The library stretches the bitmap to imageWidth and imageHeight before it crops.
      const { dataUri, aspectRatio } = element.image;
      const longSide = Math.max(frameStyle.width, frameStyle.height);
      return (
        <ImageWidget
          key={index}
          image={dataUri}
          imageWidth={Math.ceil(longSide * Math.min(1, aspectRatio))}
          imageHeight={Math.ceil(longSide / Math.max(1, aspectRatio))}
          resizeMode="cover"
          style={frameStyle}
        />
      );
    }
    case 'text': {
      const { text, lineCount, font, fontSize, color, textAlign } = element;
      // adjustsFontSizeToFit covers a system font that is wider than the layout estimated.
      const textStyle = { fontSize, color, textAlign, adjustsFontSizeToFit: true };
      return (
        <TextWidget
          key={index}
          text={text}
          maxLines={lineCount}
          allowFontScaling={false}
          style={{ ...frameStyle, ...fontStyles[font], ...textStyle }}
        />
      );
    }
  }
}

type Props = { drawing: WidgetDrawing };

export function AndroidWidgetView({ drawing }: Props) {
  const { width, height, cornerRadius, refreshButton } = drawing;
  return (
    <OverlapWidget
      accessibilityLabel={drawing.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: drawing.url }}
      style={{ width, height, borderRadius: cornerRadius, overflow: 'hidden' }}
    >
      {drawing.elements.map(renderElement)}
      <FlexWidget
        accessibilityLabel={refreshButton.accessibilityLabel}
        clickAction="REFRESH"
        style={{ ...getFrameStyle(refreshButton.frame), borderRadius: cornerRadius }}
      />
    </OverlapWidget>
  );
}

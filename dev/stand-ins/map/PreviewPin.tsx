import { type CSSProperties, memo } from 'react';
import { Image } from 'react-native';

import type { MapPin } from '@/core/adapters/map/MapAdapter';

type Props = MapPin & { x: number; y: number; onPress?: (pinId: string) => void };

export const PreviewPin = memo(function PreviewPin({ id, label, image, x, y, onPress }: Props) {
  return (
    <button
      data-testid={`pin-${id}`}
      aria-label={label}
      onClick={() => onPress?.(id)}
      style={{ ...pinStyle, left: x, top: y }}
    >
      <Image source={image} />
    </button>
  );
});

const pinStyle: CSSProperties = {
  position: 'absolute',
  translate: '-50% -50%',
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  cursor: 'pointer',
};

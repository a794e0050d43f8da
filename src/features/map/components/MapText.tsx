import type { ComponentProps } from 'react';

import { AppText } from '@/shared/components/AppText';

const MAX_FONT_SCALE = 1.4;

/** Text in a permanent panel, which would cover a small phone's map at larger font scales. */
export function MapText(props: ComponentProps<typeof AppText>) {
  return <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

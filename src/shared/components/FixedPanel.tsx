import { createContext, type ReactNode } from 'react';

import { maxFontScales } from '@/shared/theme/tokens';

export const MaxFontScaleContext = createContext<number>(maxFontScales.text);

type Props = { children: ReactNode };

/** Limits the font scale of `children`, which never scroll away and would cover a small screen. */
export function FixedPanel({ children }: Props) {
  return <MaxFontScaleContext value={maxFontScales.fixedPanel}>{children}</MaxFontScaleContext>;
}

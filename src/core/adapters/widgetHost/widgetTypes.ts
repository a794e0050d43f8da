// The config plugins load this module too, so it must not import React Native.

export const WIDGET_KINDS = ['status', 'dryTime', 'rain', 'photo', 'everything'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

export const WIDGET_STYLES = ['small', 'medium', 'lockScreen'] as const;
export type WidgetStyle = (typeof WIDGET_STYLES)[number];

export type WidgetType = { kind: WidgetKind; style: WidgetStyle };

export const WIDGET_TYPES: WidgetType[] = WIDGET_KINDS.flatMap((kind) =>
  WIDGET_STYLES.map((style) => ({ kind, style })),
);

/** The class name of an Android provider. Changing it removes the user's installed widgets. */
export function getProviderName({ kind, style }: WidgetType): string {
  return [kind, style].map((name) => name.charAt(0).toUpperCase() + name.slice(1)).join('');
}

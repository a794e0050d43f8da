import { View, type ViewProps } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';

/** A view that a screen reader reads as one element, in the app's language. */
export function AccessibleView(viewProps: ViewProps) {
  const { language } = useLocalizer();
  return <View accessible accessibilityLanguage={language} {...viewProps} />;
}

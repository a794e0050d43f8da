import { Tabs } from 'expo-router/js-tabs';
import { PlatformPressable } from 'expo-router/react-navigation';
import Heart from 'lucide-react-native/icons/heart';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Icon } from '@/shared/components/Icon';
import { colors, spacing } from '@/shared/theme/tokens';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'index', titleKey: 'tabs.map', icon: MapIcon },
  { name: 'spots', titleKey: 'tabs.spots', icon: List },
  { name: 'favourites', titleKey: 'tabs.favourites', icon: Heart },
  { name: 'settings', titleKey: 'tabs.settings', icon: Settings },
] as const;

export function TabNavigator() {
  const { t, language } = useLocalizer();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // A quarter of a narrow window holds no larger label. iOS magnifies it on a long press.
        tabBarAllowFontScaling: false,
        tabBarButton: (props) => (
          <PlatformPressable
            {...props}
            accessibilityLanguage={language}
            style={[props.style, styles.tab]}
          />
        ),
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ color }) => <Icon icon={icon} size={22} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: spacing.xs },
  tab: { paddingHorizontal: 0 },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});

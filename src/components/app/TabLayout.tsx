import { Tabs } from 'expo-router/js-tabs';
import Building from 'lucide-react-native/icons/building-2';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fontFamilies, Icon, useTheme } from '../ui';

const TAB_BAR_HEIGHT = 56;
const TABS = [
  { route: 'index', labelKey: 'projects.tabs.projects', icon: Building },
  { route: 'catalog', labelKey: 'projects.tabs.catalog', icon: Layers },
  { route: 'models', labelKey: 'projects.tabs.models', icon: DoorOpen },
  { route: 'settings', labelKey: 'projects.tabs.settings', icon: Settings },
] as const;

export function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
        // The bar has a fixed height; iOS shows large labels on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      {TABS.map(({ route, labelKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={22} color={focused ? 'primary' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

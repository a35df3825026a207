import { t } from '@convoy/words';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONT, Icon, type IconName, useColors } from '@/ui';

const TAB_BAR_HEIGHT = 60;

const tabs = (): { name: string; title: string; icon: IconName }[] => [
  { name: 'index', title: t('Feed'), icon: 'image-multiple-outline' },
  { name: 'events', title: t('Events'), icon: 'map-marker-star-outline' },
  { name: 'drive', title: t('Drive'), icon: 'steering' },
  { name: 'clubs', title: t('Clubs'), icon: 'shield-outline' },
  { name: 'me', title: t('Profile'), icon: 'account-circle-outline' },
];

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelStyle: { fontFamily: FONT.semiBold, fontSize: 13, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarHideOnKeyboard: true,
        // As in the system's own tab bars, which have no room to grow.
        tabBarAllowFontScaling: false,
      }}
    >
      {tabs().map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={26} />,
          }}
        />
      ))}
    </Tabs>
  );
}

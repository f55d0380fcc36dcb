import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeature } from '../data/settings-context.ts';
import { useCaptureNavigation } from '../features/capture/use-capture-navigation.ts';
import { useSyncBadge } from '../features/sync/use-sync-badge.ts';
import { formatCount } from '../ui/format.ts';
import type { IconSource } from '../ui/icon.tsx';
import { useColors } from '../ui/theme.ts';
import type { RouteName } from './route-types.ts';
import { Stack, useStackScreens } from './stack.tsx';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator();

/** Every tab's stack holds every screen, so that a detail screen opens inside the current tab. */
function TabStack({ rootName }: { rootName: RouteName }): ReactNode {
  const colors = useColors();
  const screens = useStackScreens('screens');
  const rootOptions: NativeStackNavigationOptions =
    Platform.OS === 'ios'
      ? { headerLargeTitleEnabled: true, headerLargeTitleStyle: { color: colors.text } }
      : { headerTitleStyle: { color: colors.text, fontSize: 28, fontWeight: '700' } };

  return (
    <Stack.Navigator
      initialRouteName={rootName}
      screenOptions={({ route }) => ({
        title: '',
        headerShadowVisible: false,
        headerTintColor: colors.accent,
        headerTitleStyle: { color: colors.text },
        ...(route.name === rootName && rootOptions),
      })}
    >
      {screens}
    </Stack.Navigator>
  );
}

function createTabOptions(title: string, TabIcon: IconSource, badgeCount?: number): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount,
    tabBarAccessibilityLabel: badgeCount
      ? `${title} tab, ${formatCount(badgeCount, 'item')} to review`
      : `${title} tab`,
    tabBarIcon: ({ color }) => <TabIcon color={color} size={24} />,
  };
}

export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const hasJournal = useFeature('journal');
  const syncBadgeCount = useSyncBadge();
  useCaptureNavigation();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarBadgeStyle: { color: colors.onAccent },
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="ProjectsTab" options={createTabOptions('Projects', FolderKanban)}>
        {() => <TabStack rootName="Projects" />}
      </Tabs.Screen>
      <Tabs.Screen name="IssuesTab" options={createTabOptions('Issues', CircleDot)}>
        {() => <TabStack rootName="Issues" />}
      </Tabs.Screen>
      {hasJournal && (
        <Tabs.Screen name="JournalTab" options={createTabOptions('Journal', NotebookPen)}>
          {() => <TabStack rootName="Journal" />}
        </Tabs.Screen>
      )}
      <Tabs.Screen name="SettingsTab" options={createTabOptions('Settings', SettingsIcon, syncBadgeCount)}>
        {() => <TabStack rootName="Settings" />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}

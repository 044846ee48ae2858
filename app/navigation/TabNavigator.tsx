import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@app/components';
import { useInviteCount } from '@app/features/sharing/hooks/useInvites';
import { FocusedSnackbar } from '@app/navigation/FocusedSnackbar';
import { listRoutes } from '@app/navigation/routes';
import { renderScreens, Stack, STACK_OPTIONS } from '@app/navigation/Stack';
import { type Tab, TABS } from '@app/navigation/tabs';
import { useTheme } from '@app/theme';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 52;

function TabStack({ tab }: { tab: Tab }): ReactNode {
  const rootRoutes = listRoutes('tab').filter(
    route => route.name === tab.rootName,
  );
  return (
    // Freezing stops an edit from re-rendering every container on the way down.
    <Stack.Navigator screenOptions={{ ...STACK_OPTIONS, freezeOnBlur: true }}>
      {renderScreens([...rootRoutes, ...listRoutes('push')])}
    </Stack.Navigator>
  );
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const inviteCount = useInviteCount();

  return (
    <>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          // The bar has a fixed height. iOS already keeps the labels' size.
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
          tabBarBadgeStyle: { color: colors.onAccent },
        }}
      >
        {TABS.map(tab => {
          const hasBadge = tab.rootName === 'Invites' && inviteCount > 0;
          return (
            <Tabs.Screen
              key={tab.name}
              name={tab.name}
              options={{
                title: tab.rootName,
                tabBarAccessibilityLabel: hasBadge
                  ? `${tab.rootName}, ${inviteCount} waiting`
                  : tab.rootName,
                tabBarBadge: hasBadge ? inviteCount : undefined,
                tabBarIcon: ({ focused }) => (
                  <Icon
                    name={focused ? tab.focusedIcon : tab.icon}
                    color={focused ? 'accent' : 'secondaryText'}
                    size={25}
                  />
                ),
              }}
            >
              {() => <TabStack tab={tab} />}
            </Tabs.Screen>
          );
        })}
      </Tabs.Navigator>
      <FocusedSnackbar bottomOffset={TAB_BAR_HEIGHT} />
    </>
  );
}

const styles = StyleSheet.create({ label: { fontSize: 11, lineHeight: 14 } });

import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { t } from '@/locales/i18n';

import { AssignmentsScreen } from '../screens/AssignmentsScreen';
import { CalendarScreen } from '../screens/CalendarScreen';
import { FocusScreen } from '../screens/FocusScreen';
import { MarksScreen } from '../screens/MarksScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { TAB_NAMES, type TabParams } from './routes';
import { SwipeablePage } from './SwipeablePage';

/** Below this width the five names need the gutters too. */
const NARROW_SCREEN_WIDTH = 360;

const Tabs = createBottomTabNavigator<TabParams>();

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const gutterClass = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 'px-1' : 'px-4';
  return (
    <View
      className={`w-full max-w-content self-center py-2 ${gutterClass}`}
      style={{ marginTop: insets.top }}
    >
      <SegmentedControl
        isTabBar
        label={t('tabs.label')}
        options={TAB_NAMES}
        value={TAB_NAMES[state.index] ?? TAB_NAMES[0]}
        getOptionLabel={(name) => t(`tabs.${name}`)}
        onChange={(name) => navigation.navigate(name)}
      />
    </View>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      screenListeners={{ state: () => Keyboard.dismiss() }}
      screenLayout={({ route, children }) => <SwipeablePage name={route.name}>{children}</SwipeablePage>}
    >
      <Tabs.Screen name="Assignments" component={AssignmentsScreen} />
      <Tabs.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tabs.Screen name="Marks" getComponent={() => MarksScreen} />
      <Tabs.Screen name="Focus" getComponent={() => FocusScreen} />
      <Tabs.Screen name="More" getComponent={() => MoreScreen} />
    </Tabs.Navigator>
  );
}

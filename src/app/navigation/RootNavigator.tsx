import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  StackActions,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { closeOverlays } from '@/components/ui/Overlay';
import { EMPTY_FILTER } from '@/domain/assignments/filtering';
import { usePlanner, usePlannerState } from '@/hooks/usePlanner';
import { useTheme } from '@/hooks/useTheme';
import type { NavigationRequest } from '@/store/state';
import { type ColorScheme, THEME_COLORS } from '@/theme/colors';

import { AchievementsScreen } from '../screens/AchievementsScreen';
import { AssignmentEditScreen } from '../screens/AssignmentEditScreen';
import { BackgroundsScreen } from '../screens/BackgroundsScreen';
import { CalendarImportScreen } from '../screens/CalendarImportScreen';
import { CatchUpScreen } from '../screens/CatchUpScreen';
import { CropPhotoScreen } from '../screens/CropPhotoScreen';
import { FinalsCalculatorScreen } from '../screens/FinalsCalculatorScreen';
import { ImportReviewScreen } from '../screens/ImportReviewScreen';
import { LessonDaysScreen } from '../screens/LessonDaysScreen';
import { MarkEditScreen } from '../screens/MarkEditScreen';
import { NewTermScreen } from '../screens/NewTermScreen';
import { PasteListScreen } from '../screens/PasteListScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SubjectEditScreen } from '../screens/SubjectEditScreen';
import { SubjectMarksScreen } from '../screens/SubjectMarksScreen';
import { SubjectsScreen } from '../screens/SubjectsScreen';
import { TipScreen } from '../screens/TipScreen';
import { TipsScreen } from '../screens/TipsScreen';
import { UpcomingRemindersScreen } from '../screens/UpcomingRemindersScreen';
import { openAssignment } from './openAssignment';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = THEME_COLORS[colorScheme];
  return { ...baseTheme, colors: { ...baseTheme.colors, background: page, card: page } };
}

function followRequest(navigation: NavigationContainerRef<StackParams>, request: NavigationRequest): void {
  if (request.target === 'importReview') {
    return navigation.dispatch(StackActions.push('ImportReview', { source: request.source }));
  }
  if (request.target === 'calendarError') {
    return navigation.dispatch(StackActions.push('CalendarImport', { errorReason: request.errorReason }));
  }
  if (request.target === 'newSubject') return navigation.navigate('SubjectEdit', {});
  if (request.target === 'upNext') {
    const params = { filter: { ...EMPTY_FILTER, isUpNext: true } };
    return navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Assignments', params }));
  }
  if (request.target !== 'assignment') {
    return navigation.dispatch(
      StackActions.popTo('Tabs', { screen: request.target === 'focus' ? 'Focus' : 'Assignments' }),
    );
  }
  openAssignment(navigation, request.assignmentId);
}

export function RootNavigator(): ReactNode {
  const { actions } = usePlanner();
  const { colorScheme } = useTheme();
  const theme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigation = useNavigationContainerRef<StackParams>();
  const request = usePlannerState((state) => state.navigationRequest);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !request) return;
    // An overlay would cover the requested screen.
    closeOverlays();
    followRequest(navigation, request);
    actions.setNavigationRequest(null);
  }, [actions, isReady, navigation, request]);

  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={() => setIsReady(true)}>
      {/* With Metro's inline requires, `getComponent` loads a screen's code when it is first opened. */}
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AssignmentEdit" getComponent={() => AssignmentEditScreen} />
        <Stack.Screen name="CatchUp" getComponent={() => CatchUpScreen} />
        <Stack.Screen name="CalendarImport" getComponent={() => CalendarImportScreen} />
        <Stack.Screen name="PasteList" getComponent={() => PasteListScreen} />
        <Stack.Screen name="ImportReview" getComponent={() => ImportReviewScreen} />
        <Stack.Screen name="Subjects" getComponent={() => SubjectsScreen} />
        <Stack.Screen name="SubjectEdit" getComponent={() => SubjectEditScreen} />
        <Stack.Screen name="LessonDays" getComponent={() => LessonDaysScreen} />
        <Stack.Screen name="NewTerm" getComponent={() => NewTermScreen} />
        <Stack.Screen name="SubjectMarks" getComponent={() => SubjectMarksScreen} />
        <Stack.Screen name="MarkEdit" getComponent={() => MarkEditScreen} />
        <Stack.Screen name="FinalsCalculator" getComponent={() => FinalsCalculatorScreen} />
        <Stack.Screen name="Backgrounds" getComponent={() => BackgroundsScreen} />
        <Stack.Screen
          name="CropPhoto"
          getComponent={() => CropPhotoScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Achievements" getComponent={() => AchievementsScreen} />
        <Stack.Screen name="Tips" getComponent={() => TipsScreen} />
        <Stack.Screen name="Tip" getComponent={() => TipScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="UpcomingReminders" getComponent={() => UpcomingRemindersScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

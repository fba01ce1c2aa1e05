import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { RouteParams } from "../core/routes";
import { AlarmEditorScreen } from "../features/alarm/screens/AlarmEditorScreen";
import { AlarmsScreen } from "../features/alarm/screens/AlarmsScreen";
import { RingtonePickerScreen } from "../features/alarm/screens/RingtonePickerScreen";
import { ChallengePickerScreen } from "../features/challenge/screens/ChallengePickerScreen";
import { PracticeScreen } from "../features/challenge/screens/PracticeScreen";
import { MorningsScreen } from "../features/history/screens/MorningsScreen";
import { useAppTheme } from "../theme/theme";
import { useWidgetLink } from "./useWidgetLink";

const Stack = createNativeStackNavigator<RouteParams>();

/**
 * The one native stack. No route is a native modal, which would cover the ringing screens.
 * `getComponent` defers the evaluation of a screen's modules until it first opens.
 */
export function AppNavigator() {
  const { dark, colors } = useAppTheme();
  const containerRef = useNavigationContainerRef<RouteParams>();
  const baseTheme = dark ? DarkTheme : DefaultTheme;

  useWidgetLink(containerRef);

  return (
    <NavigationContainer
      ref={containerRef}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="AlarmList" component={AlarmsScreen} />
        <Stack.Screen name="Mornings" getComponent={() => MorningsScreen} />
        <Stack.Screen
          name="AlarmEditor"
          getComponent={() => AlarmEditorScreen}
        />
        <Stack.Screen
          name="RingtonePicker"
          getComponent={() => RingtonePickerScreen}
        />
        <Stack.Screen
          name="ChallengePicker"
          getComponent={() => ChallengePickerScreen}
        />
        <Stack.Screen
          name="Practice"
          getComponent={() => PracticeScreen}
          // The back swipe would take a game's swipes.
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

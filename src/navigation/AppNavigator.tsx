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
import { PaywallScreen } from "../features/purchase/screens/PaywallScreen";
import { DeliveryChecksScreen } from "../features/settings/screens/DeliveryChecksScreen";
import { OpenSourceScreen } from "../features/settings/screens/OpenSourceScreen";
import { PreferencesScreen } from "../features/settings/screens/PreferencesScreen";
import { PrivacyScreen } from "../features/settings/screens/PrivacyScreen";
import { useAppTheme } from "../theme/theme";
import { useListAfterRing } from "./useListAfterRing";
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
  useListAfterRing(containerRef);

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
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen name="Settings" getComponent={() => PreferencesScreen} />
        <Stack.Screen
          name="DeliveryChecks"
          getComponent={() => DeliveryChecksScreen}
        />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="OpenSource" getComponent={() => OpenSourceScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

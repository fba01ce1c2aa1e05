import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { ChallengeOption } from "../models/Challenge";

export type RouteParams = {
  /** `untestedAlarmId` opens the test reminder for an alarm that was just created. */
  AlarmList: { untestedAlarmId?: string } | undefined;
  AlarmEditor: { alarmId: string };
  RingtonePicker: undefined;
  ChallengePicker: undefined;
  Practice: ChallengeOption;
  /** `option` is the locked option that the user chose, if any. */
  Paywall: { option?: ChallengeOption };
  Settings: undefined;
  DeliveryChecks: undefined;
  Privacy: undefined;
  OpenSource: undefined;
  Mornings: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, RouteName>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

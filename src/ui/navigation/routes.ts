import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AssistantCommand } from '../../domain/assistant/commands';
import type { Dose, Medicine, Reading } from '../../domain/records';

export type TabParams = { Dashboard: undefined; Chart: undefined; History: undefined; Settings: undefined };

type AboutChild = { childId: string };

export type RootStackParams = {
  Welcome: undefined;
  Storage: undefined;
  FamilySetup: undefined;
  FirstChild: undefined;
  Preferences: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With a dose or a reading, the form edits it. A `moved` dose was logged for another child by mistake. */
  LogMedicine: AboutChild & { medicine?: Medicine; dose?: Dose; moved?: Dose };
  LogTemperature: AboutChild & { reading?: Reading };
  AddChild: undefined;
  EditChild: AboutChild;
  Profile: AboutChild;
  Weight: AboutChild;
  Avoid: AboutChild;
  Report: AboutChild;
  Help: undefined;

  Family: undefined;
  CreateFamily: undefined;
  JoinFamily: undefined;
  Rename: undefined;
  Data: undefined;
  Restore: undefined;
  Voice: undefined;
  Assistant: { command: AssistantCommand; medicine?: Medicine };
  Limits: undefined;
  Disclaimer: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
    interface RootParamList extends RootStackParams {}
  }
}

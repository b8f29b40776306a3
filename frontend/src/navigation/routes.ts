import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type AuthStackParams = {
  SignIn: undefined;
  EnterCode: { email: string };
};

export type HomeTabParams = {
  Tables: undefined;
  History: undefined;
  Calls: undefined;
  More: undefined;
};

export type MemberStackParams = {
  Appearance: undefined;
  AssignOrder: { tabId: string };
  CheckPreview: { tabId: string };
  CallAlerts: undefined;
  ClosedTab: { tabId: string };
  Currency: undefined;
  EditLayout: { zoneId?: string; addedTableId?: string; isAddingSeveral?: boolean } | undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  MenuEditor: undefined;
  MenuImport: undefined;
  MenuItemEditor: { itemId?: string; categoryId?: string; createdGroupId?: string };
  MenuOrder: { categoryId?: string };
  MenuPicker: { tabId: string };
  OptionGroupEditor: { groupId?: string; isForItem?: boolean };
  OptionGroups: undefined;
  Printer: undefined;
  PrintFailures: { tabId?: string };
  Profile: undefined;
  QrCodes: undefined;
  RestaurantSettings: undefined;
  Setup: undefined;
  Staff: undefined;
  TabDetail: { tabId: string };
  Ticket: { ticketId: string; tabId: string };
  TimeZone: undefined;
  Transfer: { tabId: string };
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = StackScreenProps<
  AuthStackParams,
  Name
>;

export type MemberScreenProps<Name extends keyof MemberStackParams> = StackScreenProps<
  MemberStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends MemberStackParams {}
  }
}

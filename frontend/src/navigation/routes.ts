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
  Currency: undefined;
  ClosedTab: { tabId: string };
  EditLayout: { zoneId?: string; addedTableId?: string; isAddingSeveral?: boolean } | undefined;
  CheckPreview: { tabId: string };
  CallAlerts: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  MenuEditor: undefined;
  MenuImport: undefined;
  MenuItemEditor: { itemId?: string; categoryId?: string; createdGroupId?: string };
  MenuOrder: { categoryId?: string };
  MenuPicker: { tabId: string };
  Profile: undefined;
  RestaurantSettings: undefined;
  Staff: undefined;
  Printer: undefined;
  QrCodes: undefined;
  OptionGroupEditor: { groupId?: string; isForItem?: boolean };
  OptionGroups: undefined;
  TabDetail: { tabId: string };
  Transfer: { tabId: string };
  TimeZone: undefined;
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

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { PrintFailureAlert } from '../components/tickets/PrintFailureAlert';
import { useCallAnnouncement, useNotificationPress } from '../hooks/callAlerts';
import { useOfflineAnnouncement } from '../hooks/connection';
import { useRoleChangeToast } from '../hooks/membership';
import { useIsManager } from '../hooks/services';
import { CallAlertsScreen } from '../screens/calls/CallAlertsScreen';
import { ClosedTabScreen } from '../screens/history/ClosedTabScreen';
import { MenuEditorScreen } from '../screens/menu/MenuEditorScreen';
import { MenuImportScreen } from '../screens/menu/MenuImportScreen';
import { MenuItemEditorScreen } from '../screens/menu/MenuItemEditorScreen';
import { MenuOrderScreen } from '../screens/menu/MenuOrderScreen';
import { OptionGroupEditorScreen } from '../screens/menu/OptionGroupEditorScreen';
import { OptionGroupsScreen } from '../screens/menu/OptionGroupsScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { CurrencyScreen } from '../screens/settings/CurrencyScreen';
import { PrinterScreen } from '../screens/settings/PrinterScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { QrCodesScreen } from '../screens/settings/QrCodesScreen';
import { RestaurantSettingsScreen } from '../screens/settings/RestaurantSettingsScreen';
import { SetupScreen } from '../screens/settings/SetupScreen';
import { StaffScreen } from '../screens/settings/StaffScreen';
import { TimeZoneScreen } from '../screens/settings/TimeZoneScreen';
import { AssignOrderScreen } from '../screens/tables/AssignOrderScreen';
import { EditLayoutScreen } from '../screens/tables/EditLayoutScreen';
import { CheckPreviewScreen } from '../screens/tabs/CheckPreviewScreen';
import { MenuPickerScreen } from '../screens/tabs/MenuPickerScreen';
import { TabDetailScreen } from '../screens/tabs/TabDetailScreen';
import { TransferScreen } from '../screens/tabs/TransferScreen';
import { PrintFailuresScreen } from '../screens/tickets/PrintFailuresScreen';
import { TicketScreen } from '../screens/tickets/TicketScreen';
import { HomeTabs } from './HomeTabs';
import type { MemberStackParams } from './routes';
import { useNavigationTheme, useStackOptions } from './stackOptions';

const Stack = createStackNavigator<MemberStackParams>();

export const navigationRef = createNavigationContainerRef<MemberStackParams>();

function openCallsScreen(): void {
  navigationRef.navigate('Home', { screen: 'Calls' }, { pop: true });
}

export function MemberNavigator(): ReactElement {
  const isManager = useIsManager();
  useRoleChangeToast();
  useOfflineAnnouncement();
  useCallAnnouncement();
  useNotificationPress(openCallsScreen);
  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <Stack.Navigator initialRouteName="Home" screenOptions={useStackOptions()}>
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="AssignOrder" component={AssignOrderScreen} />
        <Stack.Screen name="CheckPreview" component={CheckPreviewScreen} />
        <Stack.Screen name="CallAlerts" component={CallAlertsScreen} />
        <Stack.Screen name="ClosedTab" component={ClosedTabScreen} />
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="MenuPicker" component={MenuPickerScreen} />
        <Stack.Screen name="Printer" component={PrinterScreen} />
        <Stack.Screen name="PrintFailures" component={PrintFailuresScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="TabDetail" component={TabDetailScreen} />
        <Stack.Screen
          name="Ticket"
          component={TicketScreen}
          getId={({ params }) => params.ticketId}
        />
        <Stack.Screen name="Transfer" component={TransferScreen} />
        {/* When a manager is demoted, the navigator closes the screens of this group. */}
        {isManager && (
          <Stack.Group>
            <Stack.Screen name="Currency" component={CurrencyScreen} />
            <Stack.Screen name="EditLayout" component={EditLayoutScreen} />
            <Stack.Screen name="MenuEditor" component={MenuEditorScreen} />
            <Stack.Screen name="MenuImport" component={MenuImportScreen} />
            <Stack.Screen name="MenuItemEditor" component={MenuItemEditorScreen} />
            <Stack.Screen name="MenuOrder" component={MenuOrderScreen} />
            <Stack.Screen name="OptionGroupEditor" component={OptionGroupEditorScreen} />
            <Stack.Screen name="OptionGroups" component={OptionGroupsScreen} />
            <Stack.Screen name="QrCodes" component={QrCodesScreen} />
            <Stack.Screen name="RestaurantSettings" component={RestaurantSettingsScreen} />
            <Stack.Screen name="Setup" component={SetupScreen} />
            <Stack.Screen name="Staff" component={StaffScreen} />
            <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      <PrintFailureAlert />
    </NavigationContainer>
  );
}

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { AssignOrderScreen } from '../screens/tables/AssignOrderScreen';
import { EditLayoutScreen } from '../screens/tables/EditLayoutScreen';
import { CheckPreviewScreen } from '../screens/tabs/CheckPreviewScreen';
import { MenuPickerScreen } from '../screens/tabs/MenuPickerScreen';
import { TabDetailScreen } from '../screens/tabs/TabDetailScreen';
import { TransferScreen } from '../screens/tabs/TransferScreen';
import { HomeTabs } from './HomeTabs';
import type { MemberStackParams } from './routes';
import { useNavigationTheme, useStackOptions } from './stackOptions';

const Stack = createStackNavigator<MemberStackParams>();

export const navigationRef = createNavigationContainerRef<MemberStackParams>();

export function MemberNavigator(): ReactElement {
  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <Stack.Navigator initialRouteName="Home" screenOptions={useStackOptions()}>
        <Stack.Screen name="AssignOrder" component={AssignOrderScreen} />
        <Stack.Screen name="EditLayout" component={EditLayoutScreen} />
        <Stack.Screen name="CheckPreview" component={CheckPreviewScreen} />
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="MenuPicker" component={MenuPickerScreen} />
        <Stack.Screen name="TabDetail" component={TabDetailScreen} />
        <Stack.Screen name="Transfer" component={TransferScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

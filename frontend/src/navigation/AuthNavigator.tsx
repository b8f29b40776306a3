import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { EnterCodeScreen } from '../screens/auth/EnterCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AuthStackParams } from './routes';
import { useNavigationTheme, useStackOptions } from './stackOptions';

const Stack = createStackNavigator<AuthStackParams>();

export function AuthNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { ForgotPasswordScreen } from '../screens/account/ForgotPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { NAVIGATION_THEME } from './navigationTheme';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

export const SignedOutNavigator = () => {
  const stackOptions = useStackOptions();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

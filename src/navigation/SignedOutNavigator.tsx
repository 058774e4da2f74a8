import { useVoiceListener } from '../hooks/useVoiceListener';
import { AskForCodeScreen } from '../screens/account/AskForCodeScreen';
import { CreateAccountScreen } from '../screens/account/CreateAccountScreen';
import { EnterCodeScreen } from '../screens/account/EnterCodeScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { NavigationFrame } from './NavigationFrame';
import { Stack, useStackOptions } from './stack';

export function SignedOutNavigator() {
  useVoiceListener(null);
  return (
    <NavigationFrame>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="AskForCode" component={AskForCodeScreen} />
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
      </Stack.Navigator>
    </NavigationFrame>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PasswordResetScreen } from '@/app/accounts/password-reset-screen';
import { RegistrationScreen } from '@/app/auth/registration-screen';
import { WelcomeScreen } from '@/app/auth/welcome-screen';
import { PolicyScreen } from '@/app/settings/policy-screen';
import type { AuthParamList } from '@/lib/navigation/routes';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Registration" component={RegistrationScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <Stack.Screen name="Policy" component={PolicyScreen} />
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RedeemInviteScreen } from '../screens/auth/RedeemInviteScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AppNavigationContainer } from './AppNavigationContainer';

export type AuthParams = { SignIn: undefined; RedeemInvite: { inviteCode?: string } | undefined };

const Stack = createNativeStackNavigator<AuthParams>();
const LINKING_CONFIG = {
  initialRouteName: 'SignIn',
  screens: { SignIn: '', RedeemInvite: 'invite/:inviteCode?' },
} as const;

export function SignedOutNavigator(): ReactElement {
  return (
    <AppNavigationContainer<AuthParams> linkingConfig={LINKING_CONFIG}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RedeemInvite" component={RedeemInviteScreen} getId={({ params }) => params?.inviteCode} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}

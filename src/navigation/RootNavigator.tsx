import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { managerScreens } from './managerScreens';
import { memberScreens } from './memberScreens';
import { Stack, STACK_OPTIONS } from './Stack';
import { ROUTES } from '../constants/routes';
import { AccountContext } from '../context/AccountContext';
import { OpeningProvider } from '../context/OpeningProvider';
import { useAccessStatus } from '../hooks/session/useAccessStatus';
import { useListenerRecovery } from '../hooks/session/useListenerRecovery';
import { useLocaleSync } from '../hooks/session/useLocaleSync';
import { useSession } from '../hooks/session/useSession';
import { useManagerMemberships } from '../hooks/useOwnAccess';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { CodeEntryScreen } from '../screens/SignIn/CodeEntryScreen';
import { NameEntryScreen } from '../screens/SignIn/NameEntryScreen';
import { NoAccessScreen } from '../screens/SignIn/NoAccessScreen';
import { PhoneEntryScreen } from '../screens/SignIn/PhoneEntryScreen';
import { colors } from '../theme/tokens';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const signInScreens = (
  <>
    <Stack.Screen name={ROUTES.PHONE_ENTRY} component={PhoneEntryScreen} />
    <Stack.Screen name={ROUTES.CODE_ENTRY} component={CodeEntryScreen} />
  </>
);

function AccountNavigator() {
  const { status } = useAccessStatus();
  const isManager = useManagerMemberships().length > 0;
  useListenerRecovery();
  useLocaleSync();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {status === 'granted' && memberScreens}
      {status === 'granted' && isManager && managerScreens}
      {status === 'needs_name' && (
        <Stack.Screen name={ROUTES.NAME_ENTRY} component={NameEntryScreen} />
      )}
      {(status === 'none' || status === 'unknown') && (
        <Stack.Screen name={ROUTES.NO_ACCESS} component={NoAccessScreen} />
      )}
      <Stack.Group navigationKey={status}>
        <Stack.Screen name={ROUTES.DELETE_ACCOUNT} component={DeleteAccountScreen} />
        {signInScreens}
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const account = useSession();

  // The key discards all navigation and component state when the session changes.
  return (
    <NavigationContainer key={account?.deviceId} theme={THEME} onReady={onReady}>
      {account ? (
        <AccountContext value={account}>
          <OpeningProvider>
            <AccountNavigator />
          </OpeningProvider>
        </AccountContext>
      ) : (
        <Stack.Navigator screenOptions={STACK_OPTIONS}>{signInScreens}</Stack.Navigator>
      )}
    </NavigationContainer>
  );
}

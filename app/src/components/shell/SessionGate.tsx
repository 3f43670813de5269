import type { ReactElement } from 'react';
import { useRevocations } from '../../hooks/useRevocations.ts';
import { useSession } from '../../hooks/useSession.ts';
import AppNavigator from '../../navigation/AppNavigator.tsx';
import SignInScreen from '../../screens/SignInScreen.tsx';
import SuspendedScreen from '../../screens/SuspendedScreen.tsx';
import AccountProvider from '../../stores/AccountProvider.tsx';
import MessengerProvider from '../../stores/MessengerProvider.tsx';
import QueryScope from './QueryScope.tsx';

const SessionGate = (): ReactElement => {
  const status = useSession((session) => session.status);
  const userId = useSession((session) => session.user?.id);
  useRevocations();

  // The key keeps one member's cached replies from the next member on this phone.
  return (
    <QueryScope key={userId}>
      {status === 'signedIn' && userId !== undefined && (
        <AccountProvider userId={userId}>
          <MessengerProvider>
            <AppNavigator />
          </MessengerProvider>
        </AccountProvider>
      )}
      {status === 'suspended' && <SuspendedScreen />}
      {status !== 'signedIn' && status !== 'suspended' && <SignInScreen />}
    </QueryScope>
  );
};

export default SessionGate;

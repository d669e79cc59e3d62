import { NotLoaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/ui/Screen';
import { ProfileSetupScreen } from '@/features/profile/screens/ProfileSetupScreen';
import { SignInScreen } from '@/features/signIn/screens/SignInScreen';
import { useMe } from '@/services/queries/me';
import { useAccountId } from '@/store/session';
import { SignedInApp } from './SignedInApp';

function AccountGate() {
  const me = useMe();
  if (!me.data) {
    return (
      <Screen>
        <NotLoaded query={me} />
      </Screen>
    );
  }
  return me.data.profile ? <SignedInApp /> : <ProfileSetupScreen />;
}

/** Leads from Sign in through Profile setup to the app. */
export function Gate() {
  const accountId = useAccountId();
  return accountId ? <AccountGate key={accountId} /> : <SignInScreen />;
}

import type { ReactElement } from 'react';
import type { Account } from '../api/types';
import { MemberProvider } from '../components/shell/MemberProvider';
import { useAccountQuery, useSession } from '../hooks/account';
import { useEndedMembership } from '../hooks/membership';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { CreateRestaurantScreen } from '../screens/auth/CreateRestaurantScreen';
import { MembershipEndedScreen } from '../screens/auth/MembershipEndedScreen';
import { AuthNavigator } from './AuthNavigator';
import { MemberNavigator } from './MemberNavigator';

export function RootNavigator(): ReactElement {
  const { token } = useSession();
  return token ? <AccountLoader key={token} /> : <AuthNavigator />;
}

function AccountLoader(): ReactElement {
  const accountQuery = useAccountQuery();
  if (!accountQuery.data) return <AccountLoadingScreen query={accountQuery} />;
  return <AccountNavigator account={accountQuery.data} />;
}

function AccountNavigator({ account }: { account: Account }): ReactElement {
  const [endedMembership, clearEndedMembership] = useEndedMembership(account);
  if (endedMembership)
    return <MembershipEndedScreen {...endedMembership} onContinue={clearEndedMembership} />;

  const { member, restaurant, user } = account;
  if (!member || !restaurant) return <CreateRestaurantScreen email={user.email} />;
  return (
    <MemberProvider key={member.id} member={member} restaurant={restaurant}>
      <MemberNavigator />
    </MemberProvider>
  );
}

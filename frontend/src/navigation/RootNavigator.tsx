import type { ReactElement } from 'react';
import { MemberProvider } from '../components/shell/MemberProvider';
import { useAccountQuery, useSession } from '../hooks/account';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { CreateRestaurantScreen } from '../screens/auth/CreateRestaurantScreen';
import { AuthNavigator } from './AuthNavigator';
import { MemberNavigator } from './MemberNavigator';

export function RootNavigator(): ReactElement {
  const { token } = useSession();
  return token ? <AccountNavigator key={token} /> : <AuthNavigator />;
}

function AccountNavigator(): ReactElement {
  const accountQuery = useAccountQuery();
  if (!accountQuery.data) return <AccountLoadingScreen query={accountQuery} />;

  const { member, restaurant, user } = accountQuery.data;
  if (!member || !restaurant) return <CreateRestaurantScreen email={user.email} />;
  return (
    <MemberProvider key={member.id} member={member} restaurant={restaurant}>
      <MemberNavigator />
    </MemberProvider>
  );
}

import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Membership } from '../../api/types';
import { MemberServicesContext, MembershipContext, useAppServices } from '../../hooks/services';
import { createMemberServices, startMemberServices } from '../../sync/memberServices';

/** Runs the member's background processes for as long as it is mounted. Key it by member ID. */
export function MemberProvider({
  member,
  restaurant,
  children,
}: Membership & { children: ReactNode }): ReactElement {
  const appServices = useAppServices();
  const membership = useMemo(() => ({ member, restaurant }), [member, restaurant]);
  const [services] = useState(() => createMemberServices(appServices, membership));

  useEffect(() => startMemberServices(services), [services]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void services.queryClient.invalidateQueries();
      else services.queryStorage.flushChanges();
    });
    return () => subscription.remove();
  }, [services]);

  return (
    <MemberServicesContext value={services}>
      <MembershipContext value={membership}>{children}</MembershipContext>
    </MemberServicesContext>
  );
}

import { createContext, useContext, type Context } from 'react';
import type { Membership } from '../api/types';
import type { AppServices } from '../sync/appServices';
import type { MemberServices } from '../sync/memberServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const MemberServicesContext = createContext<MemberServices | null>(null);
export const MembershipContext = createContext<Membership | null>(null);

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useMemberServices(): MemberServices {
  return useRequiredContext(MemberServicesContext, 'MemberServicesContext');
}

export function useMembership(): Membership {
  return useRequiredContext(MembershipContext, 'MembershipContext');
}

export function useIsManager(): boolean {
  return useMembership().member.role === 'manager';
}

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider`);
  return value;
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { useAppLocale } from './deviceSettings';
import { useAppServices } from './services';

// With a static stale time, a query ignores the invalidation that follows each reconnect.

export function useCurrenciesQuery(): UseQueryResult<Schemas['CurrencyResponse'][]> {
  const { api } = useAppServices();
  const params = { query: { language: useAppLocale().language } };
  return useQuery({
    queryKey: ['currencies', params],
    queryFn: async () => (await unwrapResponse(api.GET('/currencies', { params }))).currencies,
    staleTime: 'static',
  });
}

export function useTimeZonesQuery(): UseQueryResult<Schemas['TimeZoneResponse'][]> {
  const { api } = useAppServices();
  const params = { query: { language: useAppLocale().language } };
  return useQuery({
    queryKey: ['timeZones', params],
    queryFn: async () => (await unwrapResponse(api.GET('/time-zones', { params }))).timeZones,
    staleTime: 'static',
  });
}

/** Returns `code` until the names have loaded. */
export function useCurrencyName(code: string): string {
  return useCurrenciesQuery().data?.find((currency) => currency.code === code)?.name ?? code;
}

/** Returns `zoneId` until the names have loaded. */
export function useTimeZoneName(zoneId: string): string {
  return useTimeZonesQuery().data?.find((zone) => zone.id === zoneId)?.city ?? zoneId;
}

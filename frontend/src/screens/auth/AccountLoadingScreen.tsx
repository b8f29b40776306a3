import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../api/types';
import { Header } from '../../components/ui/Header';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';

/** Shown between sign-in and the first response of GET /me. Later starts use the cached account. */
export function AccountLoadingScreen({ query }: { query: UseQueryResult<Account> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.appName')} />}>
      <QueryContent query={query} skeletonColumnCount={3}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

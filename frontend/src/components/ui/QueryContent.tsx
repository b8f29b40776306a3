import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, NetworkError } from '../../api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  skeletonColumnCount?: number;
  children(data: Data): ReactNode;
}

/** Renders a query's data, even if stale. Without data it renders a skeleton, or the error with Retry. */
export function QueryContent<Data>({
  query,
  skeletonColumnCount,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton columnCount={skeletonColumnCount} />;
  return (
    <EmptyState
      icon={query.error instanceof NetworkError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={query.refetch} />
    </EmptyState>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { MapSurface } from './MapSurface';

export function EmptyZone({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <MapSurface>
      <EmptyState icon="grid-outline" title={t('tables.emptyZone.title')} message={message} />
    </MapSurface>
  );
}

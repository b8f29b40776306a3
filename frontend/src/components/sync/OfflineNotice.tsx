import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOfflineNoticeDue } from '../../hooks/connection';
import { NoticeBar } from '../ui/NoticeBar';

export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isDue = useIsOfflineNoticeDue();
  return isDue ? (
    <NoticeBar tone="warning" icon="cloud-offline-outline" message={t('sync.offline')} />
  ) : null;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

interface UnsentWorkBannerProps {
  tableLabels: string[];
  /** Says what happens to the drafts and outbox entries. */
  message: string;
}

export function UnsentWorkBanner({
  tableLabels,
  message,
}: UnsentWorkBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (tableLabels.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t('auth.unsentWork.title', { tables: tableLabels.join(', ') })}
      message={message}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCause } from '../../adapters/printers';
import type { ConnectionType } from '../../domain/printers';
import { useAnnouncement } from '../../hooks/accessibility';
import { Banner } from '../ui/Banner';

interface PrinterFailureBannerProps {
  title: string;
  error: Error;
  connectionType: ConnectionType;
}

/** Says why pairing or a test ticket failed, and what to do next. */
export function PrinterFailureBanner({
  title,
  error,
  connectionType,
}: PrinterFailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const failureCause = getFailureCause(error);
  const message =
    failureCause === 'unreachable'
      ? t(`printer.advice.unreachable.${connectionType}`)
      : t(`printer.advice.${failureCause}`);
  useAnnouncement(`${title}. ${message}`);
  return <Banner tone="danger" icon="alert-circle" title={title} message={message} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listRejectionNotices } from '../../domain/unassignedOrders';
import { useDisplayedCalls } from '../../hooks/calls';
import { useIsOfflineNoticeDue } from '../../hooks/connection';
import { useOrders, useUnassignedOrders } from '../../hooks/outbox';
import { useIsManager, useMembership } from '../../hooks/services';
import { usePrintFailures } from '../../hooks/tickets';
import { CallBanner } from '../calls/CallBanner';
import { SetupBanner } from '../setup/SetupBanner';
import { RejectionBanner, UnassignedOrderBanner } from '../sync/RejectionBanners';
import { MapPrintFailureBanner } from '../tickets/MapPrintFailureBanner';
import { Banner } from '../ui/Banner';
import { BannerStack, type BannerStackProps } from './BannerStack';

/** Covers the map's legend with whatever needs attention, most urgent first. */
export function MapBanners({
  onOverlapChange,
}: Pick<BannerStackProps, 'onOverlapChange'>): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOfflineNoticeDue();
  const [call] = useDisplayedCalls();
  const failures = usePrintFailures();
  const orders = useUnassignedOrders();
  const rejections = useOrders(({ outbox }) => listRejectionNotices(outbox));
  const isManager = useIsManager();
  const { isSetupDismissed } = useMembership().restaurant;

  const banners: ReactElement[] = [];
  // Attending needs the server, so an offline phone shows a call only on its table and in Calls.
  if (call && !isOffline) banners.push(<CallBanner key={call.id} call={call} />);
  if (failures.length > 0) banners.push(<MapPrintFailureBanner key="print" failures={failures} />);
  banners.push(
    ...orders.map((order) => <UnassignedOrderBanner key={order.tab.id} order={order} />),
    ...rejections.map((entry) => <RejectionBanner key={entry.id} entry={entry} />),
  );
  if (isOffline) {
    banners.push(
      <Banner
        key="offline"
        tone="warning"
        icon="cloud-offline-outline"
        hasFixedHeight
        title={t('sync.offline')}
      />,
    );
  }
  if (banners.length === 0 && isManager && !isSetupDismissed)
    banners.push(<SetupBanner key="setup" />);

  return banners.length > 0 ? (
    <BannerStack banners={banners} onOverlapChange={onOverlapChange} />
  ) : null;
}

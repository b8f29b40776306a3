import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCall, type OpenCall } from '../../domain/calls';
import { joinDetails } from '../../domain/formatters';
import { useAttendAction, useDisplayedCalls, useWaitingTime } from '../../hooks/calls';
import { MapBanner } from '../tables/MapBanners';
import { TapGuard } from '../ui/TapGuard';

/** The map's banner for the oldest call. */
export function CallBanner(): ReactElement | null {
  const { t } = useTranslation();
  const [call] = useDisplayedCalls();
  if (!call) return null;
  if (call.isAttending) {
    const title = t('calls.attending', { table: call.tableLabel });
    return (
      <MapBanner
        tone="success"
        icon="checkmark-circle"
        title={title}
        message={describeCall(call).body}
      />
    );
  }
  return <OpenCallBanner key={call.id} call={call} />;
}

function OpenCallBanner({ call }: { call: OpenCall }): ReactElement {
  const { t } = useTranslation();
  const attendAction = useAttendAction(call);
  const waitingTime = useWaitingTime(call);
  return (
    <MapBanner
      tone="alert"
      icon="notifications"
      title={t('calls.calling', { table: call.tableLabel })}
      message={joinDetails([
        waitingTime,
        call.request ? t(`calls.requests.${call.request}`) : call.zoneName,
      ])}
      action={{ ...attendAction, label: t('calls.attend') }}
    >
      <TapGuard />
    </MapBanner>
  );
}

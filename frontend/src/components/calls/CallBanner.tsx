import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCall, type DisplayedCall, type OpenCall } from '../../domain/calls';
import { joinDetails } from '../../domain/formatters';
import { useAttendAction, useWaitingTime } from '../../hooks/calls';
import { Banner } from '../ui/Banner';
import { TapGuard } from '../ui/TapGuard';

/** The map's banner for the oldest call. */
export function CallBanner({ call }: { call: DisplayedCall }): ReactElement {
  const { t } = useTranslation();
  if (call.isAttending) {
    const title = t('calls.attending', { table: call.tableLabel });
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        hasFixedHeight
        title={title}
        message={describeCall(call).body}
      />
    );
  }
  return <OpenCallBanner call={call} />;
}

function OpenCallBanner({ call }: { call: OpenCall }): ReactElement {
  const { t } = useTranslation();
  const attendAction = useAttendAction(call);
  const waitingTime = useWaitingTime(call);
  return (
    <Banner
      tone="alert"
      icon="notifications"
      hasFixedHeight
      title={t('calls.calling', { table: call.tableLabel })}
      message={joinDetails([
        waitingTime,
        call.request ? t(`calls.requests.${call.request}`) : call.zoneName,
      ])}
      action={{ ...attendAction, label: t('calls.attend') }}
    >
      <TapGuard />
    </Banner>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatElapsedTime } from '../../domain/calls';
import { joinDetails } from '../../domain/formatters';
import { useAttendedCallsQuery, type AttendedCall } from '../../hooks/calls';
import { useIsOnline } from '../../hooks/connection';
import { useFormatters } from '../../hooks/formatters';
import { useMembership } from '../../hooks/services';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { MAX_THUMBNAIL_LABEL_LENGTH, Thumbnail } from '../ui/Thumbnail';

/** The calls attended in the last hour. Renders nothing without one. */
export function AttendedCalls(): ReactElement | null {
  const { t } = useTranslation();
  const { data: calls = [], error, refetch } = useAttendedCallsQuery();
  const isOnline = useIsOnline();
  // Offline, the screen's notice explains the error, and reconnecting refetches the calls.
  const isRetryable = error !== null && isOnline;
  if (calls.length === 0 && !isRetryable) return null;

  return (
    <Section title={t('calls.attended.title')}>
      {calls.length > 0 ? (
        <ListCard>
          {calls.map((call) => (
            <AttendedCallRow key={call.id} call={call} />
          ))}
        </ListCard>
      ) : (
        <Banner
          tone="neutral"
          icon="alert-circle-outline"
          title={t('common.loadFailed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </Section>
  );
}

function AttendedCallRow({ call }: { call: AttendedCall }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { member } = useMembership();
  const isLabelLong = call.tableLabel.length > MAX_THUMBNAIL_LABEL_LENGTH;
  const memberName = call.attendedBy === member.id ? t('common.you') : call.attendedByName;
  return (
    <ListRow
      leading={
        <Thumbnail
          icon={isLabelLong ? 'notifications' : undefined}
          text={call.tableLabel}
          tone="neutral"
        />
      }
      title={joinDetails([isLabelLong && call.tableLabel, memberName])}
      subtitle={joinDetails([
        formatTime(call.attendedAt),
        t('calls.attended.waitingTime', {
          time: formatElapsedTime(call.createdAt, call.attendedAt),
        }),
        call.request && t(`calls.shortRequests.${call.request}`),
      ])}
      trailing={<Icon name="checkmark-circle" size={22} color="success" />}
    />
  );
}

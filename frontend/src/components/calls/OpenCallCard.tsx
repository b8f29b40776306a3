import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasLongLabel, type DisplayedCall } from '../../domain/calls';
import { joinDetails } from '../../domain/formatters';
import { useAttendAction, useWaitingTime } from '../../hooks/calls';
import { FITTED_TEXT_PROPS } from '../../styles/fontScale';
import { spacing } from '../../styles/theme';
import { TEXT_STYLES_BY_PRESET } from '../../styles/typography';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Thumbnail } from '../ui/Thumbnail';
import { Touchable } from '../ui/Touchable';
import { keepDetailsUnbroken } from '../ui/lineBreaks';

export function OpenCallCard({ call }: { call: DisplayedCall }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attendAction = useAttendAction(call);
  const waitingTime = useWaitingTime(call);
  const { isAttending, repeatCount, request, tabId, tableLabel } = call;
  // A long label does not fit the thumbnail, so it gets its own line.
  const isLabelLong = hasLongLabel(call);
  const details = joinDetails([
    call.zoneName,
    request && t(`calls.shortRequests.${request}`),
    repeatCount > 0 && t('calls.callCount', { callCount: repeatCount + 1 }),
  ]);

  return (
    <Card>
      <Row gap="md">
        <Touchable
          accessibilityLabel={`${t('calls.calling', { table: tableLabel })}, ${waitingTime}, ${details}`}
          accessibilityHint={t('calls.openTabHint')}
          onPress={() => navigation.navigate('TabDetail', { tabId })}
          // Ignores the second tap of a double tap on Attend.
          disabled={isAttending}
          style={styles.summary}
        >
          <Thumbnail
            icon={isLabelLong ? 'notifications' : undefined}
            text={tableLabel}
            tone={isAttending ? 'success' : 'alert'}
            size={56}
          />
          <Fill>
            {isAttending ? (
              <Text preset="bodyStrong" color="success" style={styles.confirmation}>
                {isLabelLong
                  ? t('calls.attendingCaption')
                  : t('calls.attending', { table: tableLabel })}
              </Text>
            ) : (
              <Text preset="amount" isTabular>
                {waitingTime}
              </Text>
            )}
            {isLabelLong && (
              <Text preset="heading" {...FITTED_TEXT_PROPS}>
                {tableLabel}
              </Text>
            )}
            <Text preset="caption" color="textMuted">
              {keepDetailsUnbroken(details)}
            </Text>
          </Fill>
        </Touchable>
        {isAttending ? (
          <Icon name="checkmark-circle" size={28} color="success" />
        ) : (
          <Button {...attendAction} label={t('calls.attend')} shape="compact" />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // As tall as the time that it replaces, so that the cards below do not move.
  confirmation: { lineHeight: TEXT_STYLES_BY_PRESET.amount?.lineHeight },
});

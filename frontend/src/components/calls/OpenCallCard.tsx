import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeCall, type DisplayedCall } from '../../domain/calls';
import { joinDetails } from '../../domain/formatters';
import { useAttendAction, useWaitingTime } from '../../hooks/calls';
import { spacing } from '../../styles/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Thumbnail } from '../ui/Thumbnail';
import { Touchable } from '../ui/Touchable';

export function OpenCallCard({ call }: { call: DisplayedCall }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attendAction = useAttendAction(call);
  const waitingTime = useWaitingTime(call);
  const { title, body } = describeCall(call);
  const { isAttending, tabId, tableLabel } = call;

  return (
    <Card>
      <Row gap="md">
        <Touchable
          accessibilityLabel={`${title}, ${waitingTime}, ${body}`}
          accessibilityHint={t('calls.openTabHint')}
          onPress={() => navigation.navigate('TabDetail', { tabId })}
          // The second half of a double tap on Attend lands here.
          disabled={isAttending}
          style={styles.summary}
        >
          <Thumbnail text={tableLabel} tone={isAttending ? 'success' : 'alert'} size={56} />
          <Fill style={styles.details}>
            {isAttending ? (
              <Text preset="bodyStrong" color="success">
                {t('calls.attending', { table: tableLabel })}
              </Text>
            ) : (
              <Text preset="amount" isTabular>
                {waitingTime}
              </Text>
            )}
            <Text preset="caption" color="textMuted">
              {joinDetails([
                call.zoneName,
                call.request && t(`calls.shortRequests.${call.request}`),
              ])}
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
  // A long table label pushes the details to a second row.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  details: { minWidth: 100 },
});

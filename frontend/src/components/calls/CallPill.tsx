import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasLongLabel, type DisplayedCall } from '../../domain/calls';
import { useAttendAction, useDisplayedCalls } from '../../hooks/calls';
import { FITTED_TEXT_PROPS } from '../../styles/fontScale';
import { createThemedStyles, radius, size, spacing } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { TapGuard } from '../ui/TapGuard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Leaves room for a title beside the back button and one action on a 360-point screen.
const MAX_WIDTH_POINTS = 128;

/** Attends the oldest call from a screen's header. Its two lines keep it narrow. */
export function CallPill({
  minHeight = size.compactButtonHeight,
}: {
  minHeight?: number;
}): ReactElement | null {
  const [call] = useDisplayedCalls();
  return call ? <AttendPill key={call.id} call={call} minHeight={minHeight} /> : null;
}

function AttendPill({ call, minHeight }: { call: DisplayedCall; minHeight: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const attendAction = useAttendAction(call);

  if (call.isAttending) {
    return (
      <View
        accessible
        accessibilityLabel={t('calls.attending', { table: call.tableLabel })}
        style={[styles.pill, styles.attendingPill, { minHeight }]}
      >
        <Text preset="badge" color="success" {...FITTED_TEXT_PROPS}>
          {t('calls.attendingCaption')}
        </Text>
        <TableLabel call={call} />
      </View>
    );
  }
  return (
    <View>
      <Touchable
        {...attendAction}
        hitSlop={(size.minTouchTarget - minHeight) / 2}
        style={[styles.pill, { minHeight }]}
      >
        <TableLabel call={call} />
        <Text preset="badge" color="onOpenCall" {...FITTED_TEXT_PROPS}>
          {t('calls.attend')}
        </Text>
      </Touchable>
      <TapGuard />
    </View>
  );
}

function TableLabel({ call }: { call: DisplayedCall }): ReactElement {
  const color = call.isAttending ? 'success' : 'onOpenCall';
  if (hasLongLabel(call)) {
    return (
      <Text preset="badge" color={color} {...FITTED_TEXT_PROPS}>
        {call.tableLabel}
      </Text>
    );
  }
  return (
    <Row gap="xs">
      <Icon
        name={call.isAttending ? 'checkmark-circle' : 'notifications'}
        size={14}
        color={color}
      />
      <Text preset="label" color={color} {...FITTED_TEXT_PROPS}>
        {call.tableLabel}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: MAX_WIDTH_POINTS,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.openCall,
  },
  attendingPill: { backgroundColor: colors.successSoft },
}));

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tab } from '../../api/types';
import { useTicketActions } from '../../hooks/ticketActions';
import { useTabPrintFailures } from '../../hooks/tickets';
import { createThemedStyles, size, spacing } from '../../styles/theme';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Row';
import { TapGuard } from '../ui/TapGuard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createShowAction } from './failureNavigation';

/** One banner for all of the tab's failed tickets. It names the cause of the oldest. */
export function TabPrintFailureBanner({ tab }: { tab: Tab }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { getRecoveryAction, getDismissAction } = useTicketActions();
  const failures = useTabPrintFailures(tab);
  if (!failures[0]) return null;

  const { ticket, problem } = failures[0];
  const count = failures.length;
  const title =
    count === 1
      ? t(`tickets.failure.${ticket.kind}`, { round: ticket.round })
      : t('tickets.failure.several', { ticketCount: count });
  const action = getRecoveryAction(failures);
  const shortLabel = action.kind === 'pairPrinter' ? t('printer.pairing.action') : action.label;
  return (
    <Banner
      tone="alert"
      icon="print"
      title={title}
      message={t(`tickets.problem.${problem}`)}
      action={{ label: shortLabel, accessibilityLabel: action.label, onPress: action.onPress }}
      style={styles.banner}
    >
      <View style={styles.divider} />
      <Row style={styles.links}>
        <BannerLink
          label={t('tickets.action.showTicket', { count })}
          onPress={() => navigation.dispatch(createShowAction(failures, tab.id))}
        />
        <BannerLink {...getDismissAction(failures)} />
      </Row>
      {/* The banner can appear under a finger that was aiming at a line. */}
      <TapGuard />
    </Banner>
  );
}

function BannerLink({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={useStyles().link}>
      <Text preset="label" color="onOpenCall" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { marginBottom: spacing.md },
  divider: { height: 1, marginHorizontal: 14, opacity: 0.3, backgroundColor: colors.onOpenCall },
  links: { gap: 0, paddingHorizontal: spacing.xs },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.sm,
  },
}));

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Tab } from '../../api/types';
import { CheckDestinationRow } from '../../components/checks/CheckDestinationRow';
import { CheckPaper } from '../../components/checks/CheckPaper';
import { AppScreen } from '../../components/shell/AppScreen';
import { TabScreenLoader } from '../../components/tabs/TabScreenLoader';
import { MAX_PAPER_WIDTH_POINTS } from '../../components/tickets/PaperFrame';
import { Button } from '../../components/ui/Button';
import { Chip, ChipBar } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryContent } from '../../components/ui/QueryContent';
import { Fill } from '../../components/ui/Row';
import { listSentLines } from '../../domain/totals';
import { useCheck } from '../../hooks/checks';
import { useClosedTabQuery } from '../../hooks/closedTab';
import { useOpenTab } from '../../hooks/floor';
import { useFormatters } from '../../hooks/formatters';
import type { MemberScreenProps } from '../../navigation/routes';
import { createThemedStyles, spacing } from '../../styles/theme';

// A longer label is the whole title: between the header's buttons, it would be truncated.
const MAX_PREFIXED_LABEL_LENGTH = 7;

export function CheckPreviewScreen({ route }: MemberScreenProps<'CheckPreview'>): ReactElement {
  const { tabId } = route.params;
  // The initial value only: TabScreenLoader must tell the waiter if the tab closes later.
  const [wasOpen] = useState(useOpenTab(tabId) !== undefined);
  if (!wasOpen) return <ClosedTabCheck tabId={tabId} />;
  return <TabScreenLoader tabId={tabId}>{({ tab }) => <CheckPreview tab={tab} />}</TabScreenLoader>;
}

function ClosedTabCheck({ tabId }: { tabId: string }): ReactElement {
  const { t } = useTranslation();
  const tabQuery = useClosedTabQuery(tabId);
  if (tabQuery.data) return <CheckPreview tab={tabQuery.data} />;
  return (
    <AppScreen title={t('check.preview')}>
      <QueryContent query={tabQuery}>{() => null}</QueryContent>
    </AppScreen>
  );
}

function CheckPreview({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const [isBySeat, setIsBySeat] = useState(false);
  const { summary, destination, printMutation, shareMutation } = useCheck(tab, isBySeat);
  const title = t('check.title', { table: tab.tableLabel });

  if (listSentLines(tab.lines).length === 0) {
    return (
      <AppScreen title={title}>
        <EmptyState
          icon="receipt-outline"
          title={t('check.empty.title')}
          message={t('check.empty.message')}
        >
          {tab.status !== 'closed' && (
            <Button
              label={t('orders.addItems')}
              icon="add"
              onPress={() =>
                navigation.dispatch(StackActions.replace('MenuPicker', { tabId: tab.id }))
              }
            />
          )}
        </EmptyState>
      </AppScreen>
    );
  }

  const footer = (
    <>
      <CheckDestinationRow {...destination} />
      <Button
        label={t(tab.status === 'open' ? 'check.print' : 'check.printAgain')}
        icon="print-outline"
        // Stays busy during the transition, so that a double tap prints one check.
        isLoading={printMutation.isPending || printMutation.data === true}
        onPress={() =>
          printMutation.mutate(undefined, {
            onSuccess: (isPrinted) => isPrinted && navigation.goBack(),
          })
        }
      />
    </>
  );
  return (
    <AppScreen
      title={tab.tableLabel.length > MAX_PREFIXED_LABEL_LENGTH ? tab.tableLabel : title}
      subtitle={
        tab.closedAt
          ? t('check.closedAt', { time: formatDateTime(tab.closedAt) })
          : t('check.preview')
      }
      actions={
        <IconButton
          icon="share-outline"
          accessibilityLabel={t('check.share')}
          unavailableReason={shareMutation.isPending && t('common.loading')}
          onPress={shareMutation.mutate}
        />
      }
      footer={footer}
    >
      <Fill style={styles.backdrop}>
        <View style={styles.chips}>
          <ChipBar>
            <Chip
              label={t('check.wholeTable')}
              isSelected={!isBySeat}
              onPress={() => setIsBySeat(false)}
            />
            <Chip
              label={t('check.bySeat')}
              isSelected={isBySeat}
              onPress={() => setIsBySeat(true)}
            />
          </ChipBar>
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          <CheckPaper summary={summary} />
        </ScrollView>
      </Fill>
    </AppScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.surfaceMuted },
  chips: { width: '100%', maxWidth: MAX_PAPER_WIDTH_POINTS + 2 * spacing.lg, alignSelf: 'center' },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
}));

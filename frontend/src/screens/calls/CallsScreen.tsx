import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttendedCalls } from '../../components/calls/AttendedCalls';
import { OpenCallCard } from '../../components/calls/OpenCallCard';
import { AppScreen } from '../../components/shell/AppScreen';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryContent } from '../../components/ui/QueryContent';
import { TapGuard } from '../../components/ui/TapGuard';
import { joinDetails } from '../../domain/formatters';
import { useAreNotificationsDenied } from '../../hooks/callAlerts';
import { useDisplayedCalls } from '../../hooks/calls';
import { useFloorQuery } from '../../hooks/floor';
import { spacing } from '../../styles/theme';

export function CallsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const floorQuery = useFloorQuery();
  const calls = useDisplayedCalls();
  const areNotificationsDenied = useAreNotificationsDenied();
  const waitingCount = calls.filter((call) => !call.isAttending).length;

  function renderOpenCalls(): ReactElement {
    if (calls.length === 0) {
      return (
        <EmptyState
          icon="notifications-outline"
          title={t('calls.empty.title')}
          message={t('calls.empty.message')}
        />
      );
    }
    return (
      <View style={styles.openCalls}>
        {calls.map((call) => (
          <OpenCallCard key={call.id} call={call} />
        ))}
        {/* When a call leaves the list, the next one moves under the finger. */}
        <TapGuard key={calls.map((call) => call.id).join()} />
      </View>
    );
  }

  return (
    <AppScreen
      title={t('calls.title')}
      subtitle={joinDetails([
        waitingCount > 0 && t('calls.waitingCount', { waitingCount }),
        waitingCount > 1 && t('calls.oldestFirst'),
      ])}
      actions={
        <IconButton
          icon={areNotificationsDenied ? 'notifications-off-outline' : 'options-outline'}
          accessibilityLabel={t('calls.alerts.title')}
          onPress={() => navigation.navigate('CallAlerts')}
        />
      }
      hasOwnCallControl
      isScrollable={floorQuery.data !== undefined}
    >
      <QueryContent query={floorQuery}>
        {() => (
          <>
            {renderOpenCalls()}
            <AttendedCalls />
          </>
        )}
      </QueryContent>
    </AppScreen>
  );
}

const styles = StyleSheet.create({ openCalls: { gap: spacing.md } });

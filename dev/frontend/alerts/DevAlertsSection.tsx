import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard } from '../../../frontend/src/components/ui/Card';
import { ListRow } from '../../../frontend/src/components/ui/ListRow';
import { Section } from '../../../frontend/src/components/ui/Section';
import { SwitchRow } from '../../../frontend/src/components/ui/Switch';
import type { DevAlerts } from './DevAlerts';

export function DevAlertsSection({ alerts }: { alerts: DevAlerts }): ReactElement {
  const { hasPermission, notifications, platform } = useStore(alerts.store);
  return (
    <Section title="Notifications">
      <ListCard>
        <SwitchRow
          title="Notification permission"
          subtitle="Reload the app to apply it"
          isOn={hasPermission}
          onChange={(isOn) => alerts.store.setState({ hasPermission: isOn })}
        />
        <SwitchRow
          title="Alert like an iPhone"
          subtitle="Reload the app to apply it"
          isOn={platform === 'ios'}
          onChange={(isOn) => alerts.store.setState({ platform: isOn ? 'ios' : 'android' })}
        />
        {notifications.map(({ id, title, body }) => (
          <ListRow
            key={id}
            icon="notifications-outline"
            title={title}
            subtitle={body}
            onPress={() => alerts.pressNotification(id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

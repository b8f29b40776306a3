import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Printout } from '../../../frontend/src/components/tickets/Printout';
import { ListCard } from '../../../frontend/src/components/ui/Card';
import { Section } from '../../../frontend/src/components/ui/Section';
import { SwitchRow } from '../../../frontend/src/components/ui/Switch';
import { Text } from '../../../frontend/src/components/ui/Text';
import type { DevPrinterStore } from './devPrinterStore';

const SWITCHES = [
  { name: 'isOn', title: 'Printer is on', icon: 'power-outline' },
  { name: 'hasPaper', title: 'Printer has paper', icon: 'receipt-outline' },
  { name: 'isBluetoothOn', title: 'Bluetooth is on', icon: 'bluetooth-outline' },
  { name: 'hasPermission', title: 'Bluetooth is allowed', icon: 'key-outline' },
] as const;

export function DevPrinterSection({ store }: { store: DevPrinterStore }): ReactElement {
  const state = useStore(store);
  return (
    <>
      <Section title="Stand-in printer">
        <ListCard>
          {SWITCHES.map(({ name, title, icon }) => (
            <SwitchRow
              key={name}
              icon={icon}
              title={title}
              isOn={state[name]}
              onChange={(isOn) => store.setState({ [name]: isOn })}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Printed tickets, newest first">
        {state.printouts.length === 0 && (
          <Text color="textMuted">None yet. Pair a printer in More, then send a round.</Text>
        )}
        {state.printouts.map((rows, index) => <Printout key={index} rows={rows} />).reverse()}
      </Section>
    </>
  );
}

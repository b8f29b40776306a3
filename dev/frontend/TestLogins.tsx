import type { ReactElement } from 'react';
import type { Adapters } from '../../frontend/src/adapters/adapters';
import { ListCard } from '../../frontend/src/components/ui/Card';
import { ListRow } from '../../frontend/src/components/ui/ListRow';
import { Section } from '../../frontend/src/components/ui/Section';
import { showErrorToast } from '../../frontend/src/stores/toastStore';
import { deleteStoredQueries } from '../../frontend/src/sync/queryStorage';

const TEST_LOGINS = [
  { title: 'Ana, manager', getEmail: () => 'ana@bistro.example' },
  { title: 'Leo, waiter', getEmail: () => 'leo@bistro.example' },
  { title: 'Mia, waiter', getEmail: () => 'mia@bistro.example' },
  { title: 'New account', getEmail: () => `owner@${Date.now()}.example` },
];

interface TestLoginsProps {
  adapters: Adapters;
  /** Must restart the app, which then finds the new token. */
  onSignIn(): void;
}

export function TestLogins({ adapters, onSignIn }: TestLoginsProps): ReactElement {
  async function signIn(email: string): Promise<void> {
    const response = await fetch(`${adapters.network.apiUrl}/dev/sessions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email }),
    });
    const { token }: { token: string } = await response.json();
    adapters.tokenStorage.setToken(token);
    deleteStoredQueries(adapters.storage);
    onSignIn();
  }

  return (
    <Section title="Test logins">
      <ListCard>
        {TEST_LOGINS.map(({ title, getEmail }) => (
          <ListRow
            key={title}
            icon="person-outline"
            title={title}
            onPress={() => signIn(getEmail()).catch(showErrorToast)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

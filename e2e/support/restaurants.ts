import { ApiSession, getData } from './ApiSession';
import { createEmailAddress } from './signIn';

export const LONGEST_RESTAURANT_NAME =
  'La Grande Brasserie du Vieux-Port et de la Corniche Kennedy';

/** Creates a restaurant whose tables are all open, and returns its manager's session. */
export async function createRestaurant(name: string, tableLabels: string[]): Promise<ApiSession> {
  const session = await ApiSession.signIn(createEmailAddress());
  await getData(session.client.POST('/restaurants', { body: { name } }));
  for (const label of tableLabels) {
    await getData(session.client.POST('/tables', { body: { label } }));
    await session.openTable(label);
  }
  return session;
}

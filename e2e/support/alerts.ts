import type { FakeAlertsState } from '../../frontend/test/fakes/FakeAlerts';
import { getData, type ApiSession } from './ApiSession';
import type { Phone } from './Phone';

function getAlertsState(phone: Phone): Promise<FakeAlertsState> {
  return phone.page.evaluate(() => devAlerts.state);
}

export async function listNotificationTitles(phone: Phone): Promise<string[]> {
  const { notifications } = await getAlertsState(phone);
  return notifications.map((notification) => notification.title);
}

export async function countSounds(phone: Phone): Promise<number> {
  const { soundSources } = await getAlertsState(phone);
  return soundSources.length;
}

export async function restartWithAlertsState(
  phone: Phone,
  state: Partial<FakeAlertsState>,
): Promise<void> {
  await phone.getControl('Tables').waitFor();
  await phone.page.evaluate((newState) => devAlerts.store.setState(newState), state);
  await phone.restartApp();
}

export async function pressNewestNotification(phone: Phone): Promise<void> {
  const notification = (await getAlertsState(phone)).notifications.at(-1);
  if (!notification) throw new Error('the phone has no notification');
  await phone.page.evaluate((id) => devAlerts.pressNotification(id), notification.id);
}

/** Calls as a guest does, without the page. */
export async function callWaiter(managerApi: ApiSession, tableLabel: string): Promise<void> {
  const callUrl = await managerApi.fetchCallUrl(tableLabel);
  const token = callUrl.slice(callUrl.lastIndexOf('/') + 1);
  await getData(managerApi.client.POST('/public/call', { body: { token } }));
}

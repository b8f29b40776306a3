import { randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../frontend/src/api/schema';
import type { MenuItem, Tab, Table } from '../../frontend/src/api/types';
import { API_URL } from './environment';

export async function postDevRoute<Body>(path: string, body: object = {}): Promise<Body> {
  const response = await fetch(`${API_URL}/dev${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

export async function fetchMails(address: string): Promise<{ subject: string; text: string }[]> {
  const response = await fetch(`${API_URL}/dev/mail?${new URLSearchParams({ to: address })}`);
  return response.json();
}

/** Returns the body of a successful response, and throws for any other. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown }>,
): Promise<Data> {
  const { data, error } = await request;
  if (data === undefined) throw new Error(`request failed: ${JSON.stringify(error)}`);
  return data;
}

/** A user's direct access to the API, to arrange a test and to read the server's state. */
export class ApiSession {
  readonly client: Client<paths>;

  constructor(
    readonly token: string,
    apiUrl = API_URL,
  ) {
    this.client = createClient<paths>({
      baseUrl: apiUrl,
      headers: { Authorization: `Bearer ${token}` },
    });
  }

  static async signIn(email: string): Promise<ApiSession> {
    const { token } = await postDevRoute<{ token: string }>('/sessions', { email });
    return new ApiSession(token);
  }

  async fetchTable(label: string): Promise<Table> {
    const { tables } = await getData(this.client.GET('/tables'));
    const table = tables.find((candidate) => candidate.label === label);
    if (!table) throw new Error(`no table has the label ${label}`);
    return table;
  }

  async fetchTab(tableLabel: string): Promise<Tab> {
    const { tab } = await this.fetchTable(tableLabel);
    if (!tab) throw new Error(`table ${tableLabel} is free`);
    return tab;
  }

  /** Returns the table's sent lines in round order, as in ["2× Soup"]. */
  async fetchSentLines(tableLabel: string): Promise<string[]> {
    const { tab } = await this.fetchTable(tableLabel);
    const sentLines = tab?.lines.filter((line) => line.status === 'sent') ?? [];
    return sentLines.map((line) => `${line.qty}× ${line.nameSnapshot}`);
  }

  /** Returns the link in the table's QR code. Only a manager's session can. */
  async fetchCallUrl(tableLabel: string): Promise<string> {
    const { qrCodes } = await getData(this.client.GET('/tables/qr-codes'));
    const qrCode = qrCodes.find((candidate) => candidate.label === tableLabel);
    if (!qrCode) throw new Error(`no QR code has the label ${tableLabel}`);
    return qrCode.url;
  }

  async attendCall(tableLabel: string): Promise<void> {
    const { openCall } = await this.fetchTable(tableLabel);
    if (!openCall) throw new Error(`table ${tableLabel} has no open call`);
    const params = { path: { call_id: openCall.id } };
    await getData(this.client.POST('/calls/{call_id}/attend', { params }));
  }

  async fetchMenuItem(name: string): Promise<MenuItem> {
    const { categories } = await getData(this.client.GET('/menu'));
    const item = categories
      .flatMap((category) => category.items)
      .find((candidate) => candidate.name === name);
    if (!item) throw new Error(`no menu item has the name ${name}`);
    return item;
  }

  async openTable(label: string, guests = 2): Promise<void> {
    const body = { id: randomUUID(), tableId: (await this.fetchTable(label)).id, guests };
    await getData(this.client.POST('/tabs', { body }));
  }

  async sendRound(tableLabel: string, itemName: string, qty = 1): Promise<void> {
    const params = { path: { tab_id: (await this.fetchTab(tableLabel)).id } };
    const lines = [{ id: randomUUID(), menuItemId: (await this.fetchMenuItem(itemName)).id, qty }];
    await getData(
      this.client.POST('/tabs/{tab_id}/rounds', { params, body: { id: randomUUID(), lines } }),
    );
  }

  async markSoldOut(itemName: string): Promise<void> {
    const params = { path: { item_id: (await this.fetchMenuItem(itemName)).id } };
    await getData(
      this.client.PUT('/menu/items/{item_id}/availability', { params, body: { soldOut: true } }),
    );
  }
}

import type { Locator, Page, WebSocketRoute } from '@playwright/test';
import { API_PORT, API_URL, PREVIEW_URL } from './environment';

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab'] as const;

/** The app in its own browser context, driven through its accessibility labels. */
export class Phone {
  tapCount = 0;
  private isServerReachable = true;
  private readonly sockets: WebSocketRoute[] = [];

  constructor(readonly page: Page) {}

  async launchApp({ hasDevPanel = false } = {}): Promise<void> {
    await this.page.routeWebSocket(/socket\.io/, (socket) => {
      if (this.isServerReachable) this.sockets.push(socket.connectToServer());
      else void socket.close();
    });
    await this.page.goto(
      `${PREVIEW_URL}/?apiPort=${API_PORT}&devPanel=${hasDevPanel ? 'on' : 'off'}`,
    );
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** A string matches the whole label. */
  getControl(name: string | RegExp): Locator {
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true })).reduce(
      (union, locator) => union.or(locator),
    );
  }

  /** A string matches the whole text. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Finds a table or a menu tile, whose label starts with its name. */
  getTile(name: string): Locator {
    return this.getControl(new RegExp(`^${name}, `)).first();
  }

  async tapControl(name: string | RegExp): Promise<void> {
    this.tapCount += 1;
    await this.getControl(name).click();
  }

  async tapTile(name: string): Promise<void> {
    this.tapCount += 1;
    await this.getTile(name).click();
  }

  async longPressTile(name: string): Promise<void> {
    await this.getTile(name).hover();
    await this.page.mouse.down();
    await this.page.getByRole('dialog').waitFor();
    await this.page.mouse.up();
  }

  async openTable(label: string, guests: number): Promise<void> {
    await this.tapTile(label);
    await this.tapControl(new RegExp(`^${guests} guests?$`));
  }

  async searchMenu(query: string): Promise<void> {
    // An open sheet keeps the focus until it has slid out.
    await this.page.getByRole('searchbox').click();
    await this.page.getByRole('searchbox').fill(query);
  }

  /** Starts and ends on Tab Detail. */
  async addItem(itemName: string): Promise<void> {
    await this.tapControl('Add items');
    await this.searchMenu(itemName);
    await this.tapTile(itemName);
    await this.tapControl(/^Review round/);
  }

  getTabTotal(amount: string): Locator {
    return this.page.getByLabel(`Total ${amount}`, { exact: true });
  }

  /** Makes the server unreachable. The preview itself still loads, as an installed app does. */
  async disconnectServer(): Promise<void> {
    this.isServerReachable = false;
    await this.page.route(`${API_URL}/**`, (route) => route.abort());
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  async reconnectServer(): Promise<void> {
    this.isServerReachable = true;
    await this.page.unroute(`${API_URL}/**`);
  }

  /** Waits until the phone has stored what it needs to work offline. */
  async waitForCache(): Promise<void> {
    await this.page.waitForFunction(() =>
      ['snapshot', 'menu'].every((name) => localStorage.getItem(`query.v1.${name}`)),
    );
  }

  async disconnectServerAfterCaching(): Promise<void> {
    await this.waitForCache();
    await this.disconnectServer();
  }

  /** Waits until the outbox is empty, after which the phone sends nothing again. */
  async waitForSync(): Promise<void> {
    await this.page.waitForFunction(() =>
      Object.entries<string>(localStorage).some(
        ([key, json]) => key.startsWith('orders.') && JSON.parse(json).state.outbox.length === 0,
      ),
    );
  }
}

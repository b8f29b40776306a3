import type { Locator, Page } from '@playwright/test';

const PUBLIC_API_PATTERN = '**/public/**';

/** The page behind a table's QR code, in a guest's own browser context. */
export class GuestPage {
  constructor(readonly page: Page) {}

  /** The heading of the current state, which the page announces to a screen reader. */
  getStatusHeading(): Locator {
    return this.page.getByRole('status').getByRole('heading');
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Taps Call waiter and waits for the confirmation. */
  async callWaiter(): Promise<void> {
    await this.getButton('Call waiter').click();
    await this.getStatusHeading().getByText('A waiter is on the way').waitFor();
  }

  /** Taps Call waiter during the cooldown and waits for the refusal. */
  async repeatCall(): Promise<void> {
    await this.getButton('Call waiter').click();
    await this.getStatusHeading().getByText('already called').waitFor();
  }

  async selectRequest(name: string): Promise<void> {
    await this.getButton(name).click();
    await this.page.getByRole('button', { name, pressed: true }).waitFor();
  }

  async disconnectApi(): Promise<void> {
    await this.page.route(PUBLIC_API_PATTERN, (route) => route.abort());
  }

  /** Leaves every later API request without a response. */
  async stallApi(): Promise<void> {
    await this.page.route(PUBLIC_API_PATTERN, () => undefined);
  }

  async reconnectApi(): Promise<void> {
    await this.page.unroute(PUBLIC_API_PATTERN);
  }
}

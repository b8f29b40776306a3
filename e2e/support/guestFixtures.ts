import { GuestPage } from './GuestPage';
import { expect, test as baseTest } from './fixtures';

interface GuestFixtures {
  /** Opens the link of a table's QR code in `page`, which no phone shares a context with. */
  scanTable(label: string): Promise<GuestPage>;
}

export const test = baseTest.extend<GuestFixtures>({
  async scanTable({ page, managerApi }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(async (label) => {
      await page.goto(await managerApi.fetchCallUrl(label));
      return new GuestPage(page);
    });
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

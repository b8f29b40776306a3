import type { Locator } from '@playwright/test';

export type Box = Record<'x' | 'y' | 'width' | 'height', number>;

export async function getBox(locator: Locator): Promise<Box> {
  // Hovering waits until the element has stopped moving and nothing covers it.
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return box;
}

/** Leaves the pointer down. */
export async function startDrag(locator: Locator, deltaX: number, deltaY: number): Promise<void> {
  const { x, y, width, height } = await getBox(locator);
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 40 });
}

export async function dragElement(locator: Locator, deltaX: number, deltaY: number): Promise<void> {
  await startDrag(locator, deltaX, deltaY);
  await locator.page().mouse.up();
}

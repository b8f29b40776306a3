import type { Phone } from './Phone';

/** Counts the distinct opacities of the table's ring, its first child, over 30 frames. */
export function countRingOpacities(phone: Phone, tableLabel: string): Promise<number> {
  return phone
    .getTile(tableLabel)
    .locator('> div')
    .first()
    .evaluate(async (ring) => {
      const opacities = new Set<string>();
      for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
        await new Promise(requestAnimationFrame);
        opacities.add(getComputedStyle(ring).opacity);
      }
      return opacities.size;
    });
}

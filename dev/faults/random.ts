import seedrandom from 'seedrandom';

/** The seed fixes every choice. The interleaving of the processes still varies between runs. */
export const SEED = process.env.FAULT_SEED ?? 'cloche';

export class SeededRandom {
  private readonly generateNumber: () => number;

  constructor(streamName: string) {
    this.generateNumber = seedrandom(`${SEED}.${streamName}`);
  }

  drawBoolean(probability: number): boolean {
    return this.generateNumber() < probability;
  }

  /** Both bounds are included. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.generateNumber() * (max - min + 1));
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(0, items.length - 1)];
  }
}

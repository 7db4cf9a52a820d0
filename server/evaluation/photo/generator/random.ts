import { createHash } from 'node:crypto';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A generator whose sequence depends only on `seed`. */
export class Random {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: string) {
    this.generator = mersenne(createHash('sha256').update(seed).digest().readInt32LE());
  }

  drawFloat(min: number, max: number): number {
    return min + (max - min) * uniformFloat32(this.generator);
  }

  /** Both limits are inclusive. */
  drawInteger(min: number, max: number): number {
    return Math.floor(this.drawFloat(min, max + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFloat(0, 1) < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)];
  }

  /** Returns at most `count` distinct items, in their original order. */
  drawItems<Item>(items: readonly Item[], count: number): Item[] {
    const remainingItems = [...items];
    while (remainingItems.length > count)
      remainingItems.splice(this.drawInteger(0, remainingItems.length - 1), 1);
    return remainingItems;
  }
}

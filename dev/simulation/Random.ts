import { createHash } from 'node:crypto';

export type Weighted<Value> = readonly [weight: number, value: Value];

/** A sequence of choices that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns a number from 0 up to, but not including, 1. */
  drawFraction(): number {
    this.drawCount += 1;
    const hash = createHash('sha256').update(`${this.seed}:${this.drawCount}`);
    return hash.digest().readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  pickElement<Value>(values: readonly [Value, ...Value[]]): Value;
  pickElement<Value>(values: readonly Value[]): Value | undefined;
  pickElement<Value>(values: readonly Value[]): Value | undefined {
    return values[Math.floor(this.drawFraction() * values.length)];
  }

  pickWeighted<Value>(options: readonly Weighted<Value>[]): Value {
    const totalWeight = options.reduce((sum, [weight]) => sum + weight, 0);
    let remainingWeight = this.drawFraction() * totalWeight;
    for (const [weight, value] of options) {
      remainingWeight -= weight;
      if (remainingWeight < 0) {
        return value;
      }
    }
    throw new Error('pickWeighted requires a positive total weight');
  }
}

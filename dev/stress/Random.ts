import { createHash } from 'node:crypto';

/** A stream of random numbers that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  isBelow(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  getInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  pick<T>(items: readonly T[]): T | undefined {
    return items[this.getInteger(0, items.length - 1)];
  }

  private drawFraction(): number {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed} ${this.drawCount}`).digest();
    return digest.readUInt32BE(0) / 2 ** 32;
  }
}

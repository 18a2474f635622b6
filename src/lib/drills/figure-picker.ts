import type { Figure } from './drill-levels';
import type { FigureMissRates } from '../progress/drill-progress';

/** A figure that is always missed is this many times as likely as one that never is. */
const MAX_FIGURE_WEIGHT = 5;
/** Music has more notes than silence. */
const REST_WEIGHT = 0.5;

/** Makes the random choices of one line. The same `seed` and `missRates` give the same choices. */
export class FigurePicker {
  private state: number;
  private readonly missRates: FigureMissRates;

  constructor(seed: number, missRates: FigureMissRates) {
    this.state = seed | 0;
    this.missRates = missRates;
  }

  /** Returns an integer from 0 to `count` - 1. */
  pickIndex(count: number): number {
    return Math.floor(this.getRandomRatio() * count);
  }

  /** Returns one of `figures`, which must not be empty, weighted by its miss rate. */
  pickFigure(figures: readonly Figure[]): Figure {
    const weights = figures.map(
      (figure) => (figure === '-' ? REST_WEIGHT : 1) * (1 + (MAX_FIGURE_WEIGHT - 1) * (this.missRates[figure] ?? 0)),
    );
    let remainingWeight = this.getRandomRatio() * weights.reduce((sum, weight) => sum + weight);
    for (const [index, weight] of weights.entries()) {
      remainingWeight -= weight;
      if (remainingWeight < 0) return figures[index];
    }
    return figures[figures.length - 1];
  }

  /** A Weyl sequence through the MurmurHash3 finaliser, so that adjacent seeds give unrelated lines. */
  private getRandomRatio(): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }
}

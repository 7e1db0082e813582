const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const WARM_UP_COUNT = 4;

/** The Park-Miller generator. Equal integer seeds give equal sequences. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = 1 + (Math.abs(seed) % (MODULUS - 1));
    // The first values of neighboring seeds are correlated.
    for (let index = 0; index < WARM_UP_COUNT; index++) this.getUniform();
  }

  getUniform(min = 0, max = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * this.state) / MODULUS;
  }

  /** Zero-mean noise with a triangular distribution. */
  getNoise(standardDeviation: number): number {
    return (this.getUniform() - this.getUniform()) * standardDeviation * Math.sqrt(6);
  }
}

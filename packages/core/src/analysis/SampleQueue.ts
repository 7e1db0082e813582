/** The unread samples of one sensor. */
export class SampleQueue<Sample extends { offsetSec: number }> {
  private nextIndex = 0;

  constructor(private readonly samples: readonly Sample[]) {}

  /** Removes and returns the samples before the first one that is later than `endOffsetSec`. */
  takeSamplesUntil(endOffsetSec: number): Sample[] {
    const startIndex = this.nextIndex;
    for (let sample = this.samples[startIndex]; sample; sample = this.samples[this.nextIndex]) {
      if (sample.offsetSec > endOffsetSec) break;
      this.nextIndex += 1;
    }
    return this.samples.slice(startIndex, this.nextIndex);
  }
}

import { GAITS, type Gait } from '@ride/core/sessions/gait';

export function formatPercent(fraction: number): string {
  return `${(100 * fraction).toFixed(2)}%`;
}

/** Compares detected gaits with labels. */
export class GaitScore {
  private readonly results: { label: Gait; detected: Gait | undefined }[] = [];

  /** `detected` is undefined for a gap, which counts as an error. */
  addResult(label: Gait, detected: Gait | undefined): void {
    this.results.push({ label, detected });
  }

  summarizeResults() {
    const correctResults = this.results.filter(({ label, detected }) => label === detected);
    const f1Scores = GAITS.flatMap((gait) => {
      const labelCount = this.results.filter(({ label }) => label === gait).length;
      const detectedCount = this.results.filter(({ detected }) => detected === gait).length;
      const correctCount = correctResults.filter(({ label }) => label === gait).length;
      return labelCount > 0 ? [(2 * correctCount) / (labelCount + detectedCount)] : [];
    });
    return {
      count: this.results.length,
      accuracy: formatPercent(correctResults.length / this.results.length),
      macroF1: (f1Scores.reduce((sum, score) => sum + score, 0) / f1Scores.length).toFixed(3),
    };
  }
}

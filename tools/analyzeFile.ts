import { analyzeFile, resolveArgumentPath } from './fileAnalysis';

const USAGE = 'Usage: npm run analyze:file -- FILE...  (GPX, TCX, FIT or motion CSV, optionally gzipped)';

async function printAnalysis(file: string): Promise<void> {
  const analysis = await analyzeFile(resolveArgumentPath(file));
  const { distanceM, climbM, maxSpeedMps, movingSec, elapsedSec } = analysis;
  const { leftTurnSec, rightTurnSec, transitionCount, gaitSegments } = analysis;
  const totals = { distanceM, climbM, maxSpeedMps, movingSec, elapsedSec, leftTurnSec, rightTurnSec };
  console.log(JSON.stringify({ file, ...totals, transitionCount, gaitSegments }));
}

const files = process.argv.slice(2);
if (files.length === 0 || files.includes('--help')) {
  console.error(USAGE);
  process.exit(files.length === 0 ? 2 : 0);
}
for (const file of files) {
  await printAnalysis(file).catch((error: unknown) => {
    console.error(`${file}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  });
}

import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { evaluateGaits } from './accuracy/evaluateGaits';
import { evaluateTracks } from './accuracy/evaluateTracks';
import { isMotionFile, resolveArgumentPath } from './fileAnalysis';

const USAGE =
  'Usage: npm run evaluate:accuracy -- DIRECTORY  (labelled motion CSV files, or tracks with an expected.json)';

async function evaluateDirectory(directory: string): Promise<void> {
  const paths = (await readdir(directory, { recursive: true })).sort().map((name) => join(directory, name));
  const motionPaths = paths.filter(isMotionFile);
  const referencePaths = paths.filter((path) => basename(path) === 'expected.json');
  if (motionPaths.length + referencePaths.length === 0)
    throw new Error('No motion CSV file and no expected.json');
  if (motionPaths.length > 0) await evaluateGaits(motionPaths);
  for (const referencePath of referencePaths) await evaluateTracks(referencePath);
}

const [directory] = process.argv.slice(2);
if (directory === undefined || directory === '--help') {
  console.error(USAGE);
  process.exit(directory === undefined ? 2 : 0);
}
await evaluateDirectory(resolveArgumentPath(directory)).catch((error: unknown) => {
  console.error(`${directory}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});

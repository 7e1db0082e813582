// Runs the steps of a release build that need no Mac: codegen, Metro and the Hermes compiler.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { z } from 'zod';

const BUNDLE_PATH = 'build/main.jsbundle';
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = 'build/main.hbc';

const HERMESC_PATH = process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc';
const FORBIDDEN_SOURCE_PATTERN =
  /\/apps\/server\/|\/(apps|packages)\/[^/]+\/(dev|test)\/|\/node_modules\/(react-native-web|react-dom|sql\.js|maplibre-gl|fastify|pg)\//;

const require = createRequire(path.resolve('package.json'));

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function listForbiddenSources(): string[] {
  const sourceMapSchema = z.object({ sources: z.array(z.string()) });
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')));
  return sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
}

mkdirSync('build', { recursive: true });
runCommand('react-native', ['codegen', '--platform=ios', '--outputPath=build/codegen']);
runCommand('react-native', [
  'bundle',
  '--platform=ios',
  '--dev=false',
  '--entry-file=index.js',
  `--bundle-output=${BUNDLE_PATH}`,
  `--sourcemap-output=${SOURCE_MAP_PATH}`,
]);

const forbiddenSources = listForbiddenSources();
if (forbiddenSources.length > 0) {
  throw new Error(`${BUNDLE_PATH} contains preview, test or server code:\n${forbiddenSources.join('\n')}`);
}

const hermesDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
const hermesc = path.join(hermesDirectory, 'hermesc', HERMESC_PATH);
runCommand(hermesc, ['-emit-binary', '-O', '-w', '-out', BYTECODE_PATH, BUNDLE_PATH]);

for (const filePath of [BUNDLE_PATH, BYTECODE_PATH]) {
  console.log(`${filePath}: ${statSync(filePath).size} bytes`);
}

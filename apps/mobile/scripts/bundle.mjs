// Builds the release bundle of each platform into build/bundle/ and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const WORKSPACE_ROOT = path.resolve('../..');
const OUTPUT_DIRECTORY = 'build/bundle';
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_PATH = `${WORKSPACE_ROOT}/node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e|bench|apps\/[^/]+\/test|node_modules\/typebox)\/|^apps\/.*\.test\./;

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Both as in the Gradle and Xcode builds. They leave optimisation to hermesc.
    '--minify=false',
    '--reset-cache',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function assertNoForbiddenSource(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative(WORKSPACE_ROOT, source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains modules that must not ship:\n${forbiddenSources.join('\n')}`);
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  // The release builds' flags. -output-source-map moves the debug information out of the bytecode.
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  assertNoForbiddenSource(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}

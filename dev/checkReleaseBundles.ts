// Checks what can be checked of a release without Android's SDK or Xcode.
import { execFile } from 'node:child_process';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { runCommand } from './stack/runCommand';
import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from './stack/settings';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'release');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

async function runProgram(file: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, {
    cwd: PROJECT_DIRECTORY,
    maxBuffer: Infinity,
  });
  return stdout;
}

async function checkAutolinking(): Promise<void> {
  const config: AutolinkingConfig = JSON.parse(
    await runProgram(process.execPath, [REACT_NATIVE_CLI, 'config']),
  );
  const libraries = Object.entries(config.dependencies);
  for (const [name, { platforms }] of libraries) {
    const missingPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (missingPlatform !== undefined) {
      throw new Error(`${name} does not autolink on ${missingPlatform}`);
    }
  }
  console.log(
    `autolinking: ${libraries.length} native libraries on both platforms`,
  );
}

async function checkCodegen(): Promise<void> {
  await runProgram(process.execPath, [
    CODEGEN_SCRIPT,
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('codegen: native interfaces generated');
}

async function checkNoDevelopmentSource(sourceMapPath: string): Promise<void> {
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  const relativePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  if (!relativePaths.includes('index.js')) {
    throw new Error(
      `${sourceMapPath} does not list index.js, so its paths cannot be checked`,
    );
  }
  const developmentPaths = relativePaths.filter(source =>
    /^(dev|__tests__)\//.test(source),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `the release bundle contains ${developmentPaths.join(', ')}`,
    );
  }
}

async function checkBundle(platform: Platform): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  // The native builds leave minification to Hermes too.
  await runProgram(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await checkNoDevelopmentSource(sourceMapPath);
  await runProgram(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = await stat(bytecodePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, no file from dev/`,
  );
}

runCommand(async () => {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await checkAutolinking();
  await checkCodegen();
  for (const platform of PLATFORMS) {
    await checkBundle(platform);
  }
});

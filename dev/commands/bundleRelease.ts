// Builds both release bundles and their bytecode as the native builds do, and checks their sources.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevSources } from '../release/findDevSources';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'output/release');
const REACT_NATIVE_DIRECTORY = path.dirname(require.resolve('react-native/package.json'));
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const packagePath = require.resolve('hermes-compiler/package.json', {
    paths: [REACT_NATIVE_DIRECTORY],
  });
  return path.join(path.dirname(packagePath), 'hermesc', HERMESC_PATHS[process.platform]!);
}

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(process.execPath, [
    path.join(REACT_NATIVE_DIRECTORY, 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = findDevSources(sources, PROJECT_ROOT);
  if (devSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${devSources.join(', ')}.`);
  }

  // As in both native builds, a source map replaces the debug information in the bytecode.
  const flags = ['-O', '-w', '-output-source-map', '-emit-binary'];
  runCommand(getHermescPath(), [...flags, '-out', bytecodePath, bundlePath]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, none from dev/, ${sizeMb} MB of bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');

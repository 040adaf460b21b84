/** Exports the release bundles to dist/, and checks their modules and sizes. Needs API_URL. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
/** The Hermes compiler has no build for Linux on Arm. */
const HAS_BYTECODE = !(
  process.platform === 'linux' && process.arch === 'arm64'
);

function exportBundles(): void {
  const options = [
    `--output-dir=${OUTPUT_DIRECTORY}`,
    '--source-maps',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(HAS_BYTECODE ? [] : ['--no-bytecode']),
  ];
  execFileSync('expo', ['export', ...options], { stdio: 'inherit' });
}

function getBundlePath(platform: string): string {
  const metadata = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

function checkModules(bundlePath: string): void {
  const sources: string[] = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  ).sources;
  // If the path format changed, the filter below would match nothing.
  if (!sources.includes('/App.tsx')) {
    throw new Error(`the source map of ${bundlePath} does not list /App.tsx`);
  }
  const devSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains ${devSources.join(', ')}`);
  }
}

function checkSize(bundlePath: string): void {
  const { size } = statSync(bundlePath);
  if (HAS_BYTECODE && size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bundlePath} has size=${size}, which exceeds ${MAX_BYTECODE_BYTES} bytes`,
    );
  }
}

exportBundles();
for (const bundlePath of PLATFORMS.map(getBundlePath)) {
  checkModules(bundlePath);
  checkSize(bundlePath);
  console.log(`${bundlePath} contains nothing from dev/ or test/.`);
}

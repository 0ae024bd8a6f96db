/** Asserts on the Hermes bundles and assets that `expo export` builds from index.ts. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, PROJECT_ROOT, runExpoCommand } from './project';

const BYTES_PER_MEGABYTE = 1_000_000;

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

const outputDirectory = createTemporaryDirectory();

beforeAll(() => {
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  runExpoCommand(
    ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    PROJECT_ROOT,
  );
});

function readExportedJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

function getExportedFiles(platform: Platform) {
  return (readExportedJson('metadata.json') as ExportMetadata).fileMetadata[platform];
}

/** Returns the bundled modules as paths from the project root, such as "/src/domain/quota.ts". */
function listBundledSources(platform: Platform): string[] {
  const sourceMap = readExportedJson(`${getExportedFiles(platform).bundle}.map`);
  return (sourceMap as { sources: string[] }).sources;
}

/** Prints and returns the total size of `filePaths` in megabytes. */
function reportSize(label: string, filePaths: string[]): number {
  const sizes = filePaths.map((filePath) => statSync(path.join(outputDirectory, filePath)).size);
  const megabytes = sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MEGABYTE;
  process.stdout.write(`${label}: ${megabytes.toFixed(2)} MB\n`);
  return megabytes;
}

describe.each<Platform>(['ios', 'android'])('%s bundle', (platform) => {
  it('is Hermes bytecode', () => {
    expect(path.extname(getExportedFiles(platform).bundle)).toBe('.hbc');
  });

  it('contains the production entry and the app', () => {
    expect(listBundledSources(platform)).toEqual(
      expect.arrayContaining(['/index.ts', '/src/CalandoApp.tsx']),
    );
  });

  it('contains nothing from dev/, test/ or e2e/', () => {
    const sources = listBundledSources(platform);
    expect(sources.filter((source) => /^\/(dev|test|e2e)\//.test(source))).toEqual([]);
  });

  it('is smaller than 5.5 MB', () => {
    const { bundle } = getExportedFiles(platform);
    expect(reportSize(`${platform} bundle`, [bundle])).toBeLessThan(5.5);
  });

  it('has less than 1.5 MB of assets', () => {
    const assetPaths = getExportedFiles(platform).assets.map((asset) => asset.path);
    expect(reportSize(`${platform} assets`, assetPaths)).toBeLessThan(1.5);
  });
});

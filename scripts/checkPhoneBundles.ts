import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Checks the output of `expo export`. Run it through `npm run check:bundles`.

const EXPORT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
/** Three Poppins weights and Ionicons. */
const EXPECTED_FONT_COUNT = 4;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { ext: string }[] }>;
}

function readExportedJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const listSourcesIn = (directory: string): string[] =>
    sources.filter((source) => source.startsWith(`/${directory}/`));
  const byteCount = statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;

  assert.ok(listSourcesIn('src').length > 0, `Source map has no /src/ paths: platform=${platform}`);
  assert.deepEqual(['dev', 'test', 'scripts'].flatMap(listSourcesIn), []);
  assert.ok(byteCount < MAX_BUNDLE_BYTES, `Bundle is too large: platform=${platform} byteCount=${byteCount}`);
  assert.equal(
    fontCount,
    EXPECTED_FONT_COUNT,
    `Unexpected fonts: platform=${platform} fontCount=${fontCount}`,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${fontCount} fonts, nothing from dev/ or test/`,
  );
}

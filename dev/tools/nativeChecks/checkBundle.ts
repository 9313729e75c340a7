import assert from 'node:assert/strict';
import path from 'node:path';
import { z } from 'zod';
import { assertSameMembers, readText } from './assertions';

type Platform = 'ios' | 'android';

const EXPECTED_FONTS = [
  'Montserrat_400Regular',
  'Montserrat_600SemiBold',
  'Montserrat_700Bold',
  'Feather',
  'MaterialCommunityIcons',
];

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(['ios', 'android']),
    z.object({
      bundle: z.string(),
      assets: z.array(z.object({ path: z.string(), ext: z.string() })),
    }),
  ),
});
const assetMapSchema = z.record(z.string(), z.object({ name: z.string() }));
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson<Value>(schema: z.ZodType<Value>, ...pathSegments: string[]): Value {
  return schema.parse(JSON.parse(readText(...pathSegments)));
}

/** Each of `sources` is a path from the project root, with a leading slash. */
function checkSources(sources: string[], platform: Platform): void {
  assert.ok(sources.includes('/client/index.tsx'), `The ${platform} bundle lacks the entry file`);
  assertSameMembers(
    sources.filter((source) => /^\/(dev|e2e|bench)\/|^\/client\/.*\.test\./.test(source)),
    [],
    `Development files in the ${platform} bundle`,
  );
  assertSameMembers(
    sources.filter((source) => /\/locales?\/(?!en\b)/.test(source)),
    [],
    `Unused locales in the ${platform} bundle`,
  );
  // This module creates HealthKit's native objects on import, which throws on Android.
  assert.equal(
    sources.some((source) => /react-native-healthkit\/.*\/modules\.[jt]s$/.test(source)),
    platform === 'ios',
    `HealthKit's native bindings must be in the ios bundle only; checked ${platform}`,
  );
}

export function checkBundle(exportDirectory: string, platform: Platform): void {
  const { bundle, assets } = readJson(metadataSchema, exportDirectory, 'metadata.json')
    .fileMetadata[platform];
  checkSources(readJson(sourceMapSchema, exportDirectory, `${bundle}.map`).sources, platform);

  const assetByHash = readJson(assetMapSchema, exportDirectory, 'assetmap.json');
  const fontNames = assets
    .filter((asset) => asset.ext === 'ttf' || asset.ext === 'otf')
    .map((asset) => assetByHash[path.basename(asset.path)]?.name ?? asset.path);
  assertSameMembers(fontNames, EXPECTED_FONTS, `Fonts in the ${platform} bundle`);
}

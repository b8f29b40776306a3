import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

/** Returns the project's files in the bundle that `npm run build:bundles` wrote. */
function listBundledFiles(platform: string): string[] {
  const directory = `frontend/dist/_expo/static/js/${platform}`;
  const mapFileName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${directory}/${mapFileName}`, 'utf8'),
  );
  return sources.filter((source) => !source.includes('node_modules'));
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle has nothing from dev/ or test/`, () => {
    const files = listBundledFiles(platform);

    assert.ok(files.some((file) => file.endsWith('src/App.tsx')));
    assert.deepEqual(
      files.filter((file) => /\/(dev|test|e2e)\/|\.test\./.test(file)),
      [],
    );
  });
}

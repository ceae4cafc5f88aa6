import { readdir, readFile } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { SAMPLE_PASSWORD } from '../../dev/sample/towns';
import { ROOT_DIRECTORY } from './support/deployment';

async function readFiles(directory: string, fileNamePattern: RegExp) {
  const fileNames = await readdir(join(ROOT_DIRECTORY, directory));
  const contents = fileNames
    .filter((fileName) => fileNamePattern.test(fileName))
    .map((fileName) => readFile(join(ROOT_DIRECTORY, directory, fileName), 'utf8'));
  return (await Promise.all(contents)).join('\n');
}

test('the server bundle is built from server/ and contract/ only', async () => {
  const { sources } = JSON.parse(await readFiles('server/dist', /^main\.js\.map$/));
  const workspaces = sources.map(
    (source) =>
      relative(ROOT_DIRECTORY, resolve(ROOT_DIRECTORY, 'server/dist', source)).split(/[\\/]/)[0],
  );
  expect(new Set(workspaces)).toEqual(new Set(['server', 'contract']));
});

test('the scripts of the first load total under 800 KB gzipped', async () => {
  const document = await readFiles('app/dist/web', /^index\.html$/);
  let byteCount = 0;
  for (const [, scriptPath] of document.matchAll(/<script[^>]* src="\/app\/([^"]+)"/g)) {
    byteCount += gzipSync(await readFile(join(ROOT_DIRECTORY, 'app/dist/web', scriptPath))).length;
  }

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(800_000);
});

test.each([
  'app/dist/web/_expo/static/js/web',
  'app/dist/phones/_expo/static/js/ios',
  'app/dist/phones/_expo/static/js/android',
])('%s has no stand-in and no sample login', async (directory) => {
  const bundle = await readFiles(directory, /\.js$/);
  const standInSource = [
    await readFiles('dev/app', /\.tsx?$/),
    await readFiles('test/support', /^appClient\.ts$/),
  ].join('\n');
  const standInNames = standInSource.match(/(?<=^export (async )?function )\w+/gm);

  // Metro keeps export names, so the product's own `createDevice` shows that the search works.
  const markers = ['createDevice', SAMPLE_PASSWORD, 'Midori City', ...standInNames];
  expect(markers.filter((marker) => bundle.includes(marker))).toEqual(['createDevice']);
});

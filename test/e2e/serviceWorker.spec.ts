import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { waitForServiceWorker } from '../support/browserSteps';
import { test as browserTest } from '../support/browserTest';
import { startSite } from '../support/site';
import { roomRow } from '../support/steps';

const ALLOW_WORKERS = { serviceWorkers: 'allow' } as const;

const test = browserTest.extend({
  /** A site that serves a copy of the app, which a test may replace with a new release. */
  async upgradableSite({}, provide) {
    const directory = await mkdtemp(join(tmpdir(), 'kairan-release-'));
    await cp(new URL('../../app/dist/web', import.meta.url), directory, {
      recursive: true,
      filter: (path) => !/\.(br|gz)$/.test(path),
    });
    const site = await startSite({ browserAppDir: directory });
    await provide({ ...site, directory });
    await site.stop();
    await rm(directory, { recursive: true });
  },
});

function listCachedUrls(page: Page) {
  return page.evaluate(async () => {
    const urls = [];
    for (const name of await caches.keys()) {
      const requests = await (await caches.open(name)).keys();
      urls.push(...requests.map(({ url }) => url));
    }
    return urls;
  });
}

async function replaceInFile(path: string, pattern: RegExp, replacement: string) {
  await writeFile(path, (await readFile(path, 'utf8')).replace(pattern, replacement));
}

test('the service worker caches the app’s files and no API response', async ({
  site,
  open,
  hana,
  room,
}) => {
  const page = await open(hana, '', ALLOW_WORKERS);
  await waitForServiceWorker(page);
  await page.reload();
  await expect(roomRow(page, room.name)).toBeVisible();

  const cachedUrls = await listCachedUrls(page);
  expect(cachedUrls).toContainEqual(expect.stringContaining('/app/index.html'));
  expect(cachedUrls.filter((url) => !url.startsWith(`${site.url}/app/`))).toEqual([]);
});

test('one reload installs a new release, which then starts without a server', async ({
  upgradableSite,
  newBrowser,
}) => {
  const { url, directory, whileStopped } = upgradableSite;
  const page = await newBrowser(ALLOW_WORKERS);
  await page.goto(url);
  await waitForServiceWorker(page);

  await replaceInFile(join(directory, 'index.html'), /<body/, '<body data-release="2"');
  await replaceInFile(
    join(directory, 'service-worker.js'),
    /(?<=url:"index\.html",revision:")\w+/,
    'release-2',
  );
  await page.goto(`${url}/app/`);
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');
  await expect
    .poll(async () =>
      (await listCachedUrls(page)).filter((cachedUrl) => cachedUrl.includes('index.html')),
    )
    .toEqual([expect.stringContaining('release-2')]);

  await whileStopped(async () => {
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-release', '2');
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  });
});

/** `npm run screenshots`: retakes docs/images from the built app and the sample data. */

import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { LANGUAGES, type Language } from '@kairan/contract';
import { SCHEMES } from '../../app/src/core/theme/tokens';
import { startServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { CHROMIUM } from '../chromium';
import { seedOnce } from '../sample/seed';
import { SAMPLE_PASSWORD } from '../sample/towns';
import { createScratchEnvironment } from '../scratchEnvironment';
import { listFigures, STRINGS, type Figure } from './figures';

/** Long enough for requests, thumbnails and animations to finish. */
const CAPTURE_DELAY_MS = 1500;
const MARGIN_PX = 16;

const resolvePath = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

async function signIn(page: Page, language: Language, email = 'hana@midori.example') {
  const { auth } = STRINGS[language];
  await page.goto('');
  await page.getByRole('textbox', { name: auth.email }).fill(email);
  await page.getByRole('textbox', { name: auth.password }).fill(SAMPLE_PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByRole('link').first().waitFor();
}

async function saveFigure(page: Page, { name, viewport, screens }: Figure, language: Language) {
  await page.setViewportSize(viewport);
  const images = [];
  for (const [index, openScreen] of screens.entries()) {
    await page.goto('');
    await openScreen(page);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(CAPTURE_DELAY_MS);
    const left = MARGIN_PX + index * (viewport.width + MARGIN_PX);
    images.push({ input: await page.screenshot(), left, top: MARGIN_PX });
  }

  const width = MARGIN_PX + screens.length * (viewport.width + MARGIN_PX);
  const height = viewport.height + 2 * MARGIN_PX;
  await sharp({ create: { width, height, channels: 3, background: SCHEMES.light.grip } })
    .composite(images)
    .png({ palette: true })
    .toFile(resolvePath(`docs/images/${name}-${language}.png`));
}

/** Each language gets fresh sample data, because opening a room clears its unread badge. */
async function saveFigures(language: Language) {
  const scratch = await createScratchEnvironment();
  const settings = readSettings(scratch.environment);
  const server = await startServer({ settings, browserAppDir: resolvePath('app/dist/web') });
  const browser = await chromium.launch(CHROMIUM);
  try {
    await seedOnce(server.context);
    for (const figure of listFigures(language)) {
      const page = await browser.newPage({
        baseURL: `${settings.PUBLIC_URL}/app/`,
        locale: language,
        serviceWorkers: 'block',
      });
      await signIn(page, language, figure.email);
      await saveFigure(page, figure, language);
      await page.close();
    }
  } finally {
    await Promise.all([browser.close(), server.stop()]);
    await scratch.dispose();
  }
}

for (const language of LANGUAGES) await saveFigures(language);

import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { CATALOGUE, PHONE_ONLY_ROUTES, showState } from '../catalogue';
import { createCatalogueData, disableCrossContact, type CatalogueData } from '../catalogue/data';
import { createSteps } from '../catalogue/screenState';
import { test as browserTest } from '../support/browserTest';
import { createTranslator } from '../support/translations';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** The themes differ only in colour, so only these rules can give another result in the dark one. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

const test = browserTest.extend<{ data: CatalogueData }>({
  async data({ site }, provide) {
    const data = await createCatalogueData(site);
    await provide(data);
    await disableCrossContact(site, data);
  },
});

/** The keys of the `Routes` type, which does not exist at run time. */
function readRouteNames(): string[] {
  const source = readFileSync(new URL('../../app/src/shared/routes.ts', import.meta.url), 'utf8');
  const [declaration] = /^export type Routes = \{.*?^\};/ms.exec(source);
  return declaration.match(/(?<=^ {2})\w+(?=:)/gm);
}

async function findViolations(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  // Media query listeners run before the next frame's callbacks.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  // Legacy mode does not open a second page for each run. The app has no cross-origin frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  if (colorScheme === 'light') axe.withTags(WCAG_TAGS);
  else axe.withRules(COLOR_RULES);

  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

test('the catalogue has a state for every route', () => {
  const routeNames = CATALOGUE.flatMap(({ states }) => states.map(({ route }) => route));
  expect(new Set([...routeNames, ...PHONE_ONLY_ROUTES])).toEqual(new Set(readRouteNames()));
});

for (const { name, user, states } of CATALOGUE) {
  test(`axe finds no WCAG A or AA violation on the ${name} screens`, async ({
    data,
    open,
    newBrowser,
  }) => {
    test.slow();
    const options = { reducedMotion: 'reduce' } as const;
    const page = await (user ? open(data.users[user], '', options) : newBrowser(options));
    const steps = createSteps(page, await createTranslator('en'));

    for (const state of states) {
      await test.step(state.name, async () => {
        await showState(state, steps, data);
        for (const colorScheme of ['dark', 'light'] as const) {
          expect
            .soft(await findViolations(page, colorScheme), `${state.name}, ${colorScheme}`)
            .toEqual([]);
        }
      });
    }
  });
}

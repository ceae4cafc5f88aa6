import { expect, type Page } from '@playwright/test';
import type { Routes } from '../../app/src/shared/routes';
import type { Translate } from '../support/translations';
import type { CatalogueData } from './data';

export interface ScreenState {
  name: string;
  route: keyof Routes;
  /** Opens the state from any other, and resolves when it is displayed. */
  show: (steps: Steps, data: CatalogueData) => Promise<unknown>;
}

export type Steps = ReturnType<typeof createSteps>;

/** Steps that find controls by translation key, so that a state opens in either language. */
export function createSteps(page: Page, t: Translate) {
  const waitForText = (text: string) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  const getButton = (key: string, values?: object) =>
    page.getByRole('button', { name: t(key, values), exact: true }).last();

  return {
    page,
    t,
    waitForText,
    getButton,
    pressButton: (key: string, values?: object) => getButton(key, values).click(),
    fillField: (key: string, text: string) =>
      page.getByLabel(t(key), { exact: true }).last().fill(text),
    selectRadio: (key: string) => page.getByRole('radio', { name: t(key) }).click(),

    /** Loads `path`, relative to `/app/`, and waits for `expectedText`. */
    async openPath(path: string, expectedText: string) {
      await page.goto(path);
      await waitForText(expectedText);
    },
  };
}

/** What a person does on screen, found by role and label. */

import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const field = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('textbox', { name, exact: true });
export const dialog = (page: Page) => page.getByRole('dialog');
export const roomRow = (page: Page, name: string) => page.getByRole('link', { name });
export const composer = (page: Page) => field(page, 'Message');
export const messageRow = (page: Page, text: string | RegExp) =>
  page.getByRole('article').filter({ hasText: text });

export async function signIn(page: Page, email: string, password: string) {
  await field(page, /^(Email|メールアドレス)$/).fill(email);
  await field(page, /^(Password|パスワード)$/).fill(password);
  await button(page, /^(Sign in|ログイン)$/).click();
}

export async function say(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

export async function chooseFromMenu(message: Locator, action: string) {
  await button(message, 'Message actions').click();
  await button(dialog(message.page()), action).click();
}

import { expect, type Page } from '@playwright/test';
import { inviteUser } from '../support/adminRequests';
import { NEW_PASSWORD } from '../support/authRequests';
import { test as browserTest } from '../support/browserTest';
import { PASSWORD } from '../support/site';
import { enableSso, PROVIDER_PASSWORD } from '../support/sso';
import { button, composer, dialog, field, signIn } from '../support/steps';

const test = browserTest.extend<{ ssoPage: Page }>({
  async ssoPage({ site, town, newBrowser }, provide) {
    const provider = await enableSso(site, town.id);
    await provide(await newBrowser());
    await provider.stop();
  },
});

async function openProviderLogin(page: Page, email: string) {
  await field(page, 'Email').fill(email);
  await button(page, 'Use single sign-on').click();
  await field(page, 'Account password').fill(PROVIDER_PASSWORD);
}

async function submitNewPassword(page: Page) {
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Set password and sign in').click();
}

test('single sign-on returns to the room that was linked @wide', async ({
  ssoPage: page,
  ken,
  room,
}) => {
  await page.goto(`rooms/${room.id}`);
  await openProviderLogin(page, ken.email);
  await button(page, 'Continue').click();

  await expect(composer(page)).toBeVisible();
  await expect(page).toHaveURL(`rooms/${room.id}`);
});

test('a refused single sign-on shows its reason and can be retried', async ({
  ssoPage: page,
  town,
  ken,
}) => {
  await page.goto('');
  await openProviderLogin(page, ken.email);
  await field(page, 'Account').fill(`stranger@${town.domain}`);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Your account has not been set up by an administrator.',
  );

  await button(page, 'Back to sign-in').click();
  await openProviderLogin(page, ken.email);
  await button(page, 'Continue').click();
  await expect(button(page, 'New room')).toBeVisible();
});

test('a forgotten password is replaced through the mailed link', async ({
  site,
  ken,
  newBrowser,
}) => {
  const page = await newBrowser();
  await page.goto('');
  await field(page, 'Email').fill(ken.email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send the link').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  await page.goto((await site.mailTo(ken.email)).link);
  await submitNewPassword(page);
  await expect(button(page, 'New room')).toBeVisible();
});

test('an invitation link still works after a mail scanner opens it twice', async ({
  site,
  town,
  hana,
  newBrowser,
}) => {
  const { email } = await inviteUser(hana, `yui@${town.domain}`);
  const { link } = await site.mailTo(email);
  const scanner = await newBrowser();
  await fetch(link);
  await scanner.goto(link);
  await expect(field(scanner, 'New password')).toBeVisible();

  const page = await newBrowser();
  await page.goto(link);
  await submitNewPassword(page);
  await expect(button(page, 'New room')).toBeVisible();
});

test('a changed password signs out the other browser and works there', async ({ open, ken }) => {
  const [page, otherPage] = await Promise.all([open(ken, 'settings'), open(ken)]);
  await button(page, /^Change password/).click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save new password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await signIn(otherPage, ken.email, NEW_PASSWORD);
  await expect(button(otherPage, 'New room')).toBeVisible();
});

test('signing out another device returns it to Sign-in', async ({ open, ken }) => {
  const userAgent = 'Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0';
  const otherPage = await open(ken, '', { userAgent });
  const page = await open(ken, 'settings');
  await button(page, /^Signed-in devices/).click();
  await button(page, 'Sign out Firefox on Windows').click();
  await button(dialog(page), 'Sign out').click();

  await expect(otherPage.getByRole('alert')).toHaveText('You were signed out on this device.');
  await expect(page.getByText('Firefox on Windows')).toBeHidden();
});

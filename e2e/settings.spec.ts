import { expect, test } from './support/fixtures';

test('acceptance 12: a message from Settings › Contact is confirmed and stored', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await account.open(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Contact/ }).click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Sled <b>loads</b>');
  await page.getByRole('textbox', { name: 'Message' }).fill('Line one\n“two” 🛷');
  await page.getByRole('button', { name: 'Send' }).dblclick();

  await expect(page.getByRole('status')).toHaveText(/Message sent/);
  expect(await account.stored('supportMessage')).toMatchObject([
    { subject: 'Sled <b>loads</b>', body: 'Line one\n“two” 🛷' },
  ]);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit the app opens offline, on a screen never seen before', async ({
    page,
    context,
    newAccount,
  }) => {
    await (await newAccount()).open(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.goto('/generate');
    await expect(page.getByRole('button', { name: 'Generate', exact: true })).toBeVisible();
    expect(
      await page.evaluate(() =>
        document.fonts.load('16px Archivo_700Bold').then((faces) => faces.length),
      ),
    ).toBe(1);
  });
});

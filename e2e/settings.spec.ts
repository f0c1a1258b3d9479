import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../scripts/run.js';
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

test('the theme is dark until another is chosen, which the device then keeps', async ({
  page,
  newAccount,
}) => {
  const [DARK, LIGHT] = ['rgb(14, 14, 14)', 'rgb(240, 240, 240)'];
  const expectPage = (color: string) =>
    expect(page.getByRole('main').last()).toHaveCSS('background-color', color);
  await page.emulateMedia({ colorScheme: 'light' });
  await (await newAccount()).open(page, '/settings');
  await expectPage(DARK);
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.reload();
  await expectPage(LIGHT);
  await page.getByRole('radio', { name: 'System' }).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectPage(DARK);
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

  test('offline, every script can be loaded, and a sound by byte range as Safari asks', async ({
    page,
    context,
  }) => {
    const files = readdirSync(join(ROOT, 'frontend/dist'), { recursive: true, encoding: 'utf8' });
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    const ask = (file: string, headers = {}) =>
      page.evaluate(
        async ([address, init]) => {
          const reply = await fetch(address, init);
          return { status: reply.status, bytes: (await reply.arrayBuffer()).byteLength };
        },
        [`/${file}`, { headers }] as const,
      );

    for (const script of files.filter((file) => /^_expo.*\.js$/.test(file)))
      expect(await ask(script), script).toMatchObject({ status: 200 });
    const sound = files.find((file) => file.endsWith('.wav'));
    expect(await ask(sound, { Range: 'bytes=0-1' })).toEqual({ status: 206, bytes: 2 });
  });
});

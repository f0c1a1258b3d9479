import { freshEmail, signInOnScreen } from './support/account';
import { expect, test } from './support/fixtures';
import { button, pushWorkout, THREE_RUNS } from './support/training';

const PROGRAM = '/program/pro-advanced-12w-5d';

test('links open a program, a workout and an event, signed out and signed in', async ({
  page,
  server,
  newAccount,
}) => {
  const account = await newAccount();
  await pushWorkout(account, THREE_RUNS);
  const [event] = (await account.call('/events')).events;
  const { template } = await account.call(PROGRAM.replace('program', 'templates'));
  const titles = {
    [PROGRAM]: template.title,
    '/workout/workout': 'Test piece',
    [`/race/${event.id}`]: event.name,
  };

  for (const [path, name] of Object.entries(titles)) {
    const heading = page.getByRole('heading', { name, level: 1 });
    await page.goto(path);
    await signInOnScreen(page, server, account.email);
    await expect(heading).toBeVisible();
    await page.goto(path);
    await expect(heading).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Settings').click();
    await button(page, /^Account and sync/).click();
    await button(page, 'Sign out').click();
    await expect(button(page, 'Send code')).toBeVisible();
  }
});

test('a new athlete’s link outlasts sign-in, a reload and onboarding, with its race date', async ({
  page,
  server,
}) => {
  await page.goto(`${PROGRAM}?raceDate=2099-05-02`);
  await signInOnScreen(page, server, freshEmail());
  await expect(button(page, 'Start training')).toBeVisible();
  await page.reload();
  await page.getByRole('radio', { name: 'Women’s' }).click();
  await button(page, 'Start training').click();
  await button(page, 'Start plan').click();
  await expect(page.getByLabel('Race date')).toHaveValue('2099-05-02');
});

test('a link to something that does not exist says so, and leads on', async ({
  page,
  newAccount,
}) => {
  await (await newAccount()).open(page);
  for (const path of ['/program/none', '/workout/none', '/race/none', '/log/none']) {
    await page.goto(path);
    await expect(page.getByRole('main'), path).toContainText(/not find|not found|is not here/i);
  }
  for (const [path, tab] of [
    ['/program/none', 'Plans'],
    ['/race/none', 'Races'],
  ]) {
    await page.goto(path);
    await button(page, `Go to ${tab}`).click();
    await expect(page.getByRole('heading', { name: tab, level: 1 })).toBeVisible();
  }
});

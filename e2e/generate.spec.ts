import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { expectAccessible, setTextScale } from './support/access';
import { expect, test } from './support/fixtures';
import { button, fixRandom, pushWorkout, THREE_RUNS } from './support/training';

const idsOf = ({ blocks }) =>
  blocks.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId));

test.beforeEach(({ page }) => fixRandom(page));

test('acceptance 2: one kettlebell, 30 min, beginner, strength gives only kettlebell and bodyweight work, in 27 to 33 min', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount({ equipment: ['rower'] });
  await account.open(page, '/generate');
  await page.getByRole('checkbox', { name: 'Rower' }).click();
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Kettlebell' }).click();
  await page.getByRole('slider', { name: 'Duration' }).fill('30');
  await page.getByRole('combobox', { name: 'Level' }).selectOption('beginner');
  await page.getByRole('combobox', { name: 'Focus' }).selectOption('strength');
  await expectAccessible(page);
  await button(page, 'Generate').click();

  await expect(page.getByText(/^(2[7-9]|3[0-3]) min · Strength · Beginner$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeDisabled();
  await context.setOffline(false);
  await expect.poll(() => account.stored('workout')).toHaveLength(1);
  const [saved] = await account.stored('workout');
  expect(new Set(idsOf(saved).map((id) => exerciseOf(id).equipment))).toEqual(
    new Set(['kettlebell', undefined]),
  );
});

test('a draft is swapped, edited, saved and started, and an unwanted exercise is remembered', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount({ equipment: [], defaultDurationMin: 45 });
  await account.open(page, '/generate');
  await page.getByRole('radio', { name: 'Gym' }).click();
  await page.getByRole('combobox', { name: 'Focus' }).selectOption('strength');
  await button(page, 'Generate').click();

  await button(page, /^Swap /)
    .first()
    .click();
  await page.getByRole('switch', { name: 'Never give me this' }).click();
  await expectAccessible(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /effort/ })
    .first()
    .click();
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tuesday <b>legs</b>');
  await button(page, /^(Save|Done)$/).click();
  await expect(page.getByRole('heading', { name: 'Tuesday <b>legs</b>' })).toBeVisible();
  await button(page, 'Save').click();

  await expect.poll(() => account.stored('workout')).toHaveLength(1);
  const [[saved], [profile]] = [await account.stored('workout'), await account.stored('profile')];
  expect(profile.excludedExerciseIds).toHaveLength(1);
  expect(idsOf({ blocks: saved.blocks.slice(0, 2) })).not.toContain(profile.excludedExerciseIds[0]);
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('the form, the draft, benchmarks and My Workouts hold together at 320 px and 200% text', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await pushWorkout(account, THREE_RUNS);
  await page.setViewportSize({ width: 320, height: 640 });
  await account.open(page, '/generate');
  await button(page, /^More options/).click();
  await setTextScale(page, 200);
  await expectAccessible(page, 'form');
  await page.getByRole('radio', { name: 'Race' }).click();
  await expectAccessible(page, 'race style');
  await page.getByRole('radio', { name: 'Partner' }).click();
  await expectAccessible(page, 'partner style');
  await button(page, 'Generate').click();
  await button(page, 'Regenerate').click();
  await expectAccessible(page, 'draft');
  await button(page, 'Back').click();
  await button(page, /^Benchmarks/).click();
  await expectAccessible(page, 'benchmarks');
  await button(page, /^Lamp Post/).click();
  await expectAccessible(page, 'benchmark');
  await page.goBack();
  await page.goBack();
  await button(page, 'My Workouts').click();
  await expect(button(page, /Not done yet/)).toBeVisible();
  await expectAccessible(page, 'list');
  await button(page, /Not done yet/).click();
  await expect(button(page, 'Duplicate')).toBeVisible();
  await expectAccessible(page, 'detail');
});

import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, field, pushWorkout } from './support/training';

const sets = (title: string) => ({
  title,
  format: 'straight',
  rounds: 3,
  items: [{ exerciseId: 'kb_swing', reps: 15, loadKg: 24 }],
});

test('acceptance 3: an EMOM block with 70 s of work is not saved, and 60 s is', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await account.open(page, '/edit');
  await page.getByRole('radio', { name: 'EMOM' }).click();
  await button(page, 'Add exercise').click();
  await page.getByLabel('Search exercises').fill('wall balls');
  await expectAccessible(page);
  await button(page, /^Wall balls?,/).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await field(page, 'Work (s)').fill('70');
  await button(page, 'Save').click();

  await expect(page.getByText('EMOM work must be 60 s or less per minute.')).toBeVisible();
  await expect(page.getByText('Not saved. Check block 1.')).toBeVisible();
  await expectAccessible(page);
  expect(await account.stored('workout')).toEqual([]);

  await field(page, 'Work (s)').fill('60');
  await button(page, 'Save').click();
  await expect
    .poll(() => account.stored('workout'))
    .toMatchObject([{ blocks: [{ format: 'emom', workSec: 60 }] }]);
});

test('on a small phone with the keyboard up, the last field keeps its focus and Save is in reach', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await pushWorkout(account, sets('Swings'));
  await account.open(page, '/edit?workoutId=workout');
  // An iPhone SE is 667 px tall, and its number pad covers 260 of them.
  await page.setViewportSize({ width: 375, height: 667 - 260 });
  await button(page, /^Edit Kettlebell swing/).click();
  const load = field(page, 'Load (kg)');
  await load.click();
  await load.press('End');
  for (const key of ['Backspace', 'Backspace', '1', '6', ',', '5']) await page.keyboard.press(key);

  await expect(load).toBeFocused();
  await expect(load).toHaveValue('16,5');
  await expect(load).toBeInViewport({ ratio: 1 });
  await button(page, 'Done').click();
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await account.stored('workout'))[0].blocks[0].items[0].loadKg)
    .toBe(16.5);
});

test('a block is dragged past two others, and leaving then asks first', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await pushWorkout(account, sets('A'), sets('B'), sets('C'));
  await account.open(page, '/workout/workout');
  await button(page, 'Edit').click();
  await button(page, 'Block 1: A').click();
  const handles = page.getByTestId('drag-handle');
  const last = await handles.last().boundingBox();
  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(last.x + 20, last.y + 30, { steps: 10 });
  await page.mouse.up();
  await expect(button(page, 'Block 3: A')).toBeVisible();

  await page.goBack();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await account.stored('workout'))[0].blocks.map(({ title }) => title))
    .toEqual(['B', 'C', 'A']);
});

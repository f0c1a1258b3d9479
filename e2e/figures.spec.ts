import { expectAccessible, setTextScale } from './support/access';
import { expect, test } from './support/fixtures';
import { button, pushWorkout } from './support/training';

const WALL_BALLS = {
  format: 'for_time',
  rounds: 1,
  items: [{ exerciseId: 'wall_ball', reps: 20, loadKg: 4 }],
};
const WATCH_MS = 400;

async function openSheet(page, account) {
  await pushWorkout(account, WALL_BALLS);
  await account.open(page, '/workout/workout');
  await page
    .getByRole('button', { name: /^Wall balls/ })
    .first()
    .click();
  const figure = page.getByRole('dialog').getByRole('img', { name: 'Drawing of Wall balls' });
  await expect(figure.locator('path').first()).toBeAttached();
  return figure;
}

async function moves(figure) {
  const before = await figure.innerHTML();
  await figure.page().waitForTimeout(WATCH_MS);
  return before !== (await figure.innerHTML());
}

test("a station's figure moves only while it can be seen, above its standard and guide", async ({
  page,
  newAccount,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.setViewportSize({ width: 320, height: 568 });
  const figure = await openSheet(page, await newAccount());
  await expect.poll(() => moves(figure)).toBe(true);
  await expect(page.getByText(/100 reps at 4 kg, to a 2.70 m target/)).toBeVisible();
  await expect(page.getByText(/Each fault is a no-rep/)).toBeVisible();

  await button(page, 'Race technique').click();
  await button(page, 'How to pace it').click();
  await page.getByText(/sets of \d+.* breaths between/i).scrollIntoViewIfNeeded();
  await expect(figure).not.toBeInViewport();
  await expect.poll(() => moves(figure)).toBe(false);
  await figure.scrollIntoViewIfNeeded();
  await expect.poll(() => moves(figure)).toBe(true);

  await setTextScale(page, 200);
  await expectAccessible(page);
});

test('under reduced motion, the start and the end stand side by side', async ({
  page,
  newAccount,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const figure = await openSheet(page, await newAccount());
  await expect(figure.locator('svg')).toHaveCount(2);
  expect(await moves(figure)).toBe(false);
});

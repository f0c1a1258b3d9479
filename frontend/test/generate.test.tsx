import { exerciseOf, EXERCISES } from '@hyrox/domain/catalog/exercises';
import { planChanges } from '@hyrox/domain/plan/changes';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { setDraftWorkout, useDraft } from '@/store/draft';
import { smallPlan } from '../../domain/test/support/smallPlan';
import { pick, press } from './support/athlete';
import { aWorkout, logChange, SEEDED_AT } from './support/records';
import { passTime, renderApp } from './support/renderApp';
import { endWorkout, lockFor, saveWorkout, type } from './support/training';

const open = (options = {}) =>
  renderApp({ path: '/generate', now: '2027-01-11T09:00:00', ...options });
const draft = () => useDraft.getState().workout;
const exercisesOf = ({ blocks }) =>
  blocks.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseOf(exerciseId)));

async function toggle(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

// The app seeds each draft at random; here the seeds are the same on every run.
beforeEach(() => {
  let draws = 0;
  jest.spyOn(Math, 'random').mockImplementation(() => (++draws * 0.618_033_988_75) % 1);
});
afterEach(() => jest.mocked(Math.random).mockRestore());

describe('Generate', () => {
  it('acceptance 2: one kettlebell, 30 min, beginner, strength gives only kettlebell and bodyweight work, in 27 to 33 min', async () => {
    const app = await open({ profile: { equipment: ['rower'] } });
    await app.setOnline(false);
    await toggle('checkbox', 'Rower');
    await toggle('checkbox', 'Kettlebell');
    pick('Duration', 30);
    pick('Level', 'beginner');
    pick('Focus', 'strength');
    await press('Generate');
    expect(screen.getByText(/^(2[7-9]|3[0-3]) min · Strength · Beginner$/)).toBeOnTheScreen();
    await press('Save');
    await app.setOnline(true);
    await passTime(5000);

    const [saved] = app.stored('workout');
    expect(saved.source).toBe('generated');
    expect(new Set(exercisesOf(saved).map(({ equipment }) => equipment))).toEqual(
      new Set(['kettlebell', undefined]),
    );
  });

  it('regenerates round a locked block, goes back one, and keeps the draft over a restart', async () => {
    const app = await open();
    await press('Generate');
    const first = draft();
    await press(/^Lock block 1/);
    await press('Regenerate');
    expect(draft().blocks[1]).toEqual(first.blocks[1]);
    expect(draft().blocks).not.toEqual(first.blocks);
    await press('Previous draft');
    expect(draft()).toEqual(first);

    screen.unmount();
    useDraft.setState({ earlier: [] }, true);
    await app.relaunch('/generate');
    await press(/^Back to your draft/);
    expect(screen.getByRole('heading', { name: first.title })).toBeOnTheScreen();
  });

  it('keeps a warm-up that was edited by hand when it regenerates round a locked block', async () => {
    await open();
    await press('Generate');
    await press('Edit');
    await type('Name', 'Mine');
    await press('Save');
    expect(useDraft.getState()).toMatchObject({ workout: { title: 'Mine' }, editedRoles: [] });

    const [warmUp, ...rest] = draft().blocks;
    const own = { ...warmUp, items: warmUp.items.toReversed() };
    act(() => setDraftWorkout({ ...draft(), blocks: [own, ...rest] }));
    await press(/^Lock block 1/);
    await press('Regenerate');
    await press('Regenerate');
    expect(draft().blocks.slice(0, 2)).toEqual([own, rest[0]]);
    expect(draft().blocks.slice(2)).not.toEqual(rest.slice(1));
  });

  it('keeps a spared joint in the profile and out of the workout', async () => {
    const app = await open();
    await press(/^More options/);
    await toggle('checkbox', 'Knees');
    await press('Generate');
    await passTime(2000);
    expect(exercisesOf(draft()).flatMap(({ stresses }) => stresses)).not.toContain('knees');
    expect(app.stored('profile')[0].sparedJoints).toEqual(['knees']);
  });

  it('says what to do when no workout is possible', async () => {
    await open({ profile: { excludedExerciseIds: EXERCISES.map(({ id }) => id) } });
    await press('Generate');
    expect(screen.getByText(/^Too few exercises are left/)).toBeOnTheScreen();
  });

  it('eases off in race week and says why, unless overruled', async () => {
    await open({ profile: { targetRace: { date: '2027-01-16', raceCategory: 'open' } } });
    expect(screen.getByText(/^Your race is in 5 days/)).toBeOnTheScreen();
    await press('Generate');
    expect(screen.getByText(/^Eased for race week/)).toBeOnTheScreen();
    expect(draft().estDurationMin).toBeLessThanOrEqual(27);
    await press('Back');
    await toggle('switch', 'Ease off today');
    await press('Generate');
    expect(screen.queryByText(/^Eased/)).toBeNull();
  });

  it('becomes today’s session, and leaves the planned workout as it was', async () => {
    const plan = smallPlan();
    const [session] = plan.sessions;
    const records = planChanges(undefined, plan).map(({ type, record }) => ({
      type,
      record: { ...record, updatedAt: SEEDED_AT },
    }));
    const app = await open({ now: `${session.scheduledDate}T09:00:00`, records });
    await press('Generate');
    await press('Use as today’s session');
    await passTime(2000);

    const { workoutId, plannedWorkoutId } = app
      .stored('planSession')
      .find(({ id }) => id === session.id);
    const blocksOf = (id) => app.stored('workout').find((workout) => workout.id === id).blocks;
    expect(screen).toHavePathname('/');
    expect(blocksOf(workoutId)).toEqual(draft().blocks);
    expect(blocksOf(plannedWorkoutId)).toEqual(plan.workouts[session.workoutId].blocks);
  });

  it('spares the legs after a leg day that was played without being saved', async () => {
    const app = await open({ profile: { equipment: ['barbell'] } });
    pick('Focus', 'strength');
    await press('Generate');
    await press('Start');
    await lockFor(20 * 60_000);
    await endWorkout();
    await saveWorkout();
    screen.unmount();
    await app.relaunch('/generate');
    expect(app.stored('workout')).toEqual([]);
    expect(screen.getByText(/^Your legs worked hard today/)).toBeOnTheScreen();
  });

  it('logs a saved draft against its record', async () => {
    const app = await open();
    await press('Generate');
    await press('Save');
    await press('Start');
    await lockFor(90_000);
    await endWorkout();
    await saveWorkout();
    expect(app.stored('workoutLog').map(({ workoutId }) => workoutId)).toEqual(
      app.stored('workout').map(({ id }) => id),
    );
  });
});

describe('My Workouts', () => {
  it('shows the last result, searches, duplicates, and deletes without losing the log', async () => {
    const app = await open({
      path: '/workouts',
      records: [{ type: 'workout', record: aWorkout() }, logChange()],
    });
    expect(screen.getByText('Last: 15:00 on Mon 4 Jan')).toBeOnTheScreen();
    await type('Search workouts', 'burpee');
    expect(screen.getByText('No match')).toBeOnTheScreen();
    await type('Search workouts', 'RUN ');
    await press(/^Three kilometres,/);
    await press('Duplicate');
    await press('Delete');
    await press('Delete workout');
    await passTime(2000);
    expect(app.stored('workout').map(({ title }) => title)).toEqual(['Three kilometres (copy)']);
    expect(app.stored('workoutLog')).toHaveLength(1);
  });
});

import { exerciseOf, EXERCISES } from '@hyrox/domain/catalog/exercises';
import { writeSlot } from '@/services/storage/accountSlots';
import { usePlayer } from '@/store/player';
import { saveRecords } from '@/store/records';
import { editProfile } from '@/store/profile';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { pushDraft, useDraft, withEdit } from '@/store/draft';
import { planRecords } from '../../domain/test/support/livedPlan';
import { smallPlan } from '../../domain/test/support/smallPlan';
import { pick, press } from './support/athlete';
import { aWorkout, logChange, SEEDED_AT } from './support/records';
import { passTime, renderApp } from './support/renderApp';
import { endWorkout, lockFor, saveWorkout, type } from './support/training';

const open = (options = {}) =>
  renderApp({ path: '/generate', now: '2027-01-11T09:00:00', ...options });
const draft = () => useDraft.getState().draft.workout;
const exercisesOf = ({ blocks }) =>
  blocks.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseOf(exerciseId)));

async function toggle(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

async function generate(focus) {
  pick('Focus', focus);
  await press('Generate');
}

/** Waits out the warm-up of a strength draft, and does its first set. */
async function playOneSet() {
  await press('Start');
  await lockFor(20 * 60_000);
  await press('Log set');
  await endWorkout();
  await saveWorkout();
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
    await generate('strength');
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

  it('keeps a lock, a new name and a warm-up edited by hand when it regenerates', async () => {
    await open();
    await generate('strength');
    await press(/^Lock block 1/);
    await press('Edit');
    await type('Name', 'Mine');
    await press('Save');

    const [warmUp, ...rest] = draft().blocks;
    const own = { ...warmUp, items: warmUp.items.toReversed() };
    const blocks = [own, ...rest];
    act(() =>
      pushDraft(withEdit(useDraft.getState().draft, { ...draft(), blocks }, [...blocks.keys()])),
    );
    await press('Regenerate');
    await press('Regenerate');
    expect(draft().title).toBe('Mine');
    expect(draft().blocks.slice(0, 2)).toEqual([own, rest[0]]);
    expect(draft().blocks.slice(2)).not.toEqual(rest.slice(1));
  });

  it('keeps a spared joint in the profile and out of the workout', async () => {
    const app = await open();
    await press(/^More options/);
    await toggle('checkbox', 'Knees');
    await press('Running is fine');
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
    expect(screen.getByText(/^Eased off for race week/)).toBeOnTheScreen();
    expect(draft().estDurationMin).toBeLessThanOrEqual(27);
    await press('Back');
    await toggle('switch', 'Ease off today');
    await press(/^Back to your draft/);
    expect(screen.queryByText(/^Eased/)).toBeNull();
    expect(screen.getByText(/^This draft was eased off/)).toBeOnTheScreen();
    await press('Regenerate');
    expect(screen.queryByText(/eased/i)).toBeNull();
    await press('Back');
    await toggle('switch', 'Ease off today');
    await press(/^Back to your draft/);
    await press('Regenerate');
    expect(screen.getByText(/^Eased off for race week/)).toBeOnTheScreen();
  });

  it('becomes today’s session, which it completes also when started from Generate', async () => {
    const plan = smallPlan();
    const [session] = plan.sessions;
    const records = planRecords(plan).map(({ type, record }) => ({
      type,
      record: { ...record, updatedAt: SEEDED_AT },
    }));
    const app = await open({ now: `${session.scheduledDate}T09:00:00`, records });
    await generate('strength');
    await press('Use as today’s session');
    await passTime(2000);

    const { workoutId, plannedWorkoutId } = app
      .stored('planSession')
      .find(({ id }) => id === session.id);
    const blocksOf = (id) => app.stored('workout').find((workout) => workout.id === id).blocks;
    expect(screen).toHavePathname('/');
    expect(blocksOf(workoutId)).toEqual(draft().blocks);
    expect(plannedWorkoutId).toBe(session.workoutId);

    await app.relaunch('/generate');
    await press(/^Back to your draft/);
    expect(screen.getByRole('button', { name: 'This is today’s session' })).toBeDisabled();
    await playOneSet();
    expect(app.stored('workoutLog')).toMatchObject([{ sessionId: session.id }]);
  });

  it('spares the legs after a leg day that was played without being saved', async () => {
    const app = await open({ profile: { equipment: ['barbell'] } });
    await generate('strength');
    await playOneSet();
    screen.unmount();
    await app.relaunch('/generate');
    expect(app.stored('workout')).toEqual([]);
    expect(screen.getByText(/^Your legs worked hard today/)).toBeOnTheScreen();
  });

  it('logs a draft as one workout, however often it is done before it is saved', async () => {
    const app = await open();
    await generate('strength');
    for (let time = 0; time < 2; time++) {
      await playOneSet();
      await app.relaunch('/generate');
      await press(/^Back to your draft/);
    }
    await press('Save');
    await passTime(2000);
    const [{ id }] = app.stored('workout');
    expect(app.stored('workoutLog').map(({ workoutId }) => workoutId)).toEqual([id, id]);
  });

  it('once saved is one workout, wherever it is edited', async () => {
    const app = await open();
    await press('Generate');
    await press('Save');
    await press('Edit');
    await type('Name', 'From the draft');
    await press('Save');
    await passTime(2000);
    const [{ id }, ...others] = app.stored('workout');
    expect([others, screen.getByRole('button', { name: 'Saved' })]).toEqual([
      [],
      expect.anything(),
    ]);

    await app.relaunch(`/edit?workoutId=${id}`);
    await type('Name', 'From My Workouts');
    await press('Save');
    await app.relaunch('/generate');
    await press(/^Back to your draft/);
    expect(screen.getByRole('heading', { name: 'From My Workouts' })).toBeOnTheScreen();
  });

  it('asks before it resumes a draft that was edited after its start', async () => {
    const app = await open();
    await generate('strength');
    await press('Start');
    await app.relaunch('/edit?draft=1');
    await type('Rounds', '9');
    await press('Save');
    await app.relaunch('/generate');
    await press(/^Back to your draft/);
    await press('Start');
    expect(screen.getByText(/has changed since you started it/)).toBeOnTheScreen();
  });

  it('marks an exercise that was ruled out after its block was locked', async () => {
    await open({ profile: { equipment: ['barbell'] } });
    await generate('strength');
    await press(/^Lock block 1/);
    await act(() => editProfile((profile) => ({ ...profile, sparedJoints: ['back'] })));
    await press('Regenerate');
    expect(screen.getAllByText('Loads your back, which you are sparing').length).toBeGreaterThan(0);
    expect(
      exercisesOf({ blocks: draft().blocks.slice(2) }).flatMap(({ stresses }) => stresses),
    ).not.toContain('back');
  });

  it('opens a draft that the first release kept', async () => {
    const app = await open();
    const { id: _id, ...workout } = aWorkout();
    const kit = { id: 'home', name: 'Home', equipment: ['running_space'], weightsKg: {} };
    const trainee = { level: 'beginner', sex: 'women', units: 'metric', timeFactors: {} };
    const request = { trainee, kit, durationMin: 20, focus: 'endurance', seed: 5, stations: [] };
    await writeSlot('draft', { workout, request, lockedOrders: [] });
    await app.relaunch('/generate');
    await press(/^Back to your draft, Three kilometres/);
    await press('Regenerate');
    expect(draft()).toMatchObject({ level: 'beginner', focus: 'endurance' });
  });

  it('makes a race of the chosen stations, and a partner workout with both loads', async () => {
    await open();
    await toggle('radio', 'Race');
    await toggle('checkbox', 'Wall balls');
    await press('Generate');
    expect(screen.getByRole('heading', { name: 'Run into wall balls' })).toBeOnTheScreen();
    await press('Back');
    await toggle('radio', 'Partner');
    pick('Partner’s loads', 'men');
    await generate('strength');
    const [{ loadKg, partnerLoadKg }] = draft().blocks[1].items;
    expect(partnerLoadKg).toBeGreaterThan(loadKg);
    expect(
      screen.getByText(new RegExp(`^${loadKg} kg · partner ${partnerLoadKg} kg`)),
    ).toBeOnTheScreen();
  });
});

it('a benchmark keeps its best and its history', async () => {
  const app = await open({ path: '/benchmarks' });
  const result = (id, timeSec) =>
    logChange({
      id,
      workoutId: 'benchmark:fifty',
      oneOff: true,
      scores: [{ blockOrder: 1, format: 'for_time', timeSec }],
    });
  await act(() => saveRecords([result('first', 241), result('second', 260)]));
  await press('The Fifty, Best: 4:01');
  expect(screen.getByRole('button', { name: /^4:20,/ })).toBeOnTheScreen();
  await press('Repeat');
  expect(usePlayer.getState().live.logFields).toMatchObject({
    workoutId: 'benchmark:fifty',
    title: 'The Fifty',
  });
  expect(app.stored('workout')).toEqual([]);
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

import { randomUUID } from 'node:crypto';
import { type Change } from '@hyrox/domain/model/records';
import { targetsFor } from '@hyrox/domain/race/forecast';
import { expect, type Page } from '@playwright/test';
import { aRecording, fitOf } from '../../domain/test/support/watchFiles';
import { createAccount, freshEmail, signInOnScreen } from './account';
import { type AppServer } from './appServer';
import { chooseFiles } from './files';
import { pick, type Step } from './tours';
import { trainUntil } from './trainedAthlete';
import { button } from './training';
import { HOME_AND_GYM, twelveWeeks } from './trainingDay';

const START = '2026-08-03';
const TODAY = '2026-08-10';
const RACE = '2026-10-24';

/** The name of the source file, or for `[id].tsx` its folder, and the steps that lead there. */
export type Row = [source: string, ...steps: Step[]];
type DialogRow = [source: string, question: string | RegExp, ...steps: Step[]];
type World = Partial<Awaited<ReturnType<typeof tapWorld>>>;

/** An athlete one week into a plan, signed in. */
export async function tapWorld(page: Page, server: AppServer) {
  let nowMs = Date.parse(`${TODAY}T09:00:00Z`);
  await page.clock.setFixedTime(nowMs);
  const account = await createAccount(server, { ...HOME_AND_GYM, lastRaceSec: 5700 });
  const { plan, logs } = await trainUntil(account, START, TODAY);
  await account.open(page);
  const ahead = plan.sessions.filter(({ scheduledDate }) => scheduledDate >= TODAY);
  return {
    ...{ page, server, account },
    session: `/session/${ahead[0].id}`,
    lift: `/session/${ahead.find(({ kind }) => kind === 'strength').id}`,
    later: `/session/${ahead.findLast(({ kind }) => kind === 'endurance').id}`,
    pacePlan: {
      id: 'paced',
      raceDate: RACE,
      targetSec: 5400,
      segments: targetsFor(plan.inputs.trainee, plan.enrollment.division, 5400),
    },
    logId: logs.findLast(({ kind }) => kind === 'benchmark').id,
    pass: (sec: number) => page.clock.setFixedTime((nowMs += sec * 1000)),
  };
}

function stepsIn(world: World) {
  const { page } = world;
  const pass = (sec: number) => () => world.pass(sec);
  /** Starts what is on screen, in place of any workout under way. */
  async function start() {
    await button(page, /^(Start|Repeat)$/).click();
    const [replace, pause] = [button(page, 'Discard it and start'), button(page, 'End')];
    await expect(replace.or(pause)).toBeVisible();
    if (await replace.isVisible()) await replace.click();
    await expect(pause).toBeVisible();
  }
  return {
    pass,
    start,
    passDays: (days: number) => pass(days * 24 * 3600),
    type: (label: string, text: string) => () =>
      page.getByLabel(label, { exact: true }).last().fill(text),
    tick: (name: string) => () => page.getByRole('checkbox', { name }).click(),
    /** One lapped kilometre, and then End. */
    played: ['/workout/workout', start, pass(305), 'Lap', 'End', 'End workout'],
  };
}

const START_PLAN = `/start-plan?templateId=open-intermediate-8w-4d&raceDate=${RACE}`;

function planDocks(world: World): Row[] {
  const { page, server, later } = world;
  const { type, passDays } = stepsIn(world);
  async function signInAsNew() {
    await page.goto('/settings/account');
    await button(page, 'Sign out').click();
    await signInOnScreen(page, server, freshEmail());
  }
  // prettier-ignore
  return [
    ['why-plan', '/why-plan'],
    ['intake', '/intake'],
    ['forecast', '/forecast', type('Goal finish time', '1:25:00')],
    ['pacing', '/pacing'],
    ['StationSheet', '/race-week', /Wall balls .*Change$/],
    ['race-result', '/race-result', type('Finish time', '1:30:00')],
    ['program', '/program/open-intermediate-8w-4d'],
    ['RacePicker', `/plans?raceDate=${RACE}`, /^Your race/],
    ['start-plan', START_PLAN],
    ['plan-time-off', '/plan-time-off', pick(page, 'Travel')],
    ['plan-tune-up', '/plan-tune-up', type('Race date', '2026-09-12')],
    ['plan-change', '/plan-change', type('Race name', 'Leeds')],
    ['my-week', '/my-week', /^Tuesday, /, /^Add a class/],
    ['session', passDays(70), later],
    ['plan', passDays(7), '/plan'],
    ['wrap-up', 'Skip and finish', () => expect(button(page, 'Start next plan')).toBeVisible()],
    ['plan-change', '/plan-change', type('Race date', '2026-12-19')],
    ['my-week', '/my-week', /^Friday, /, /^Add a class/],
    ['profile', '/settings/profile'],
    ['kit', '/settings/kit?id=home'],
    ['TripSheet', '/settings/kits', 'Add a trip'],
    ['contact', '/settings/contact', type('Subject', 'Sleds'), type('Message', 'How heavy?')],
    ['onboarding', signInAsNew, pick(page, /^Women/)],
  ];
}

function workoutDocks(world: World): Row[] {
  const { page, session, lift, logId } = world;
  const { pass, start, played } = stepsIn(world);
  const pickRun = () =>
    chooseFiles(page, { 'run.fit': fitOf(aRecording({ start: `${TODAY}T06:00:00Z` })) });
  // prettier-ignore
  return [
    ['GeneratorFormView', '/generate'],
    ['DraftView', '/generate', 'Generate'],
    ['benchmark', '/benchmark/one-bell'],
    ['session', session],
    ['workout', '/workout/workout'],
    ['EditorScreen', '/edit?workoutId=workout'],
    ['ItemSheet', '/edit?workoutId=workout', /^Edit Run/],
    ['LiftPanel', lift, start, pass(10), 'Skip warm-up', pass(60), 'Log set', /^Set 1 done/],
    ['PlayerScreen', '/player'],
    ['FinishScreen', '/workout/workout', start, 'End', 'End workout'],
    ['FinishScreen', ...played],
    ['LogTrainingScreen', '/log-training?workoutId=workout'],
    ['LogEditScreen', `/log-edit?id=${logId}`],
    ['SplitSheet', `/log-edit?id=${logId}`, /^Run, .*Change$/],
    ['import-files', '/import-files'],
    ['import-files', '/import-files', pickRun, () => expect(button(page, 'Save 1 workout')).toBeVisible()],
  ];
}

/** Puts a record on the server as another device would. */
const fromElsewhere =
  ({ account }: World, type: Change['type'], fields: () => Promise<object> | object) =>
  async () =>
    account.push([
      { type, record: { ...(await fields()), updatedAt: new Date().toISOString() } } as Change,
    ]);

function planDialogs(world: World): DialogRow[] {
  const { page, session, pacePlan } = world;
  const { type, passDays } = stepsIn(world);
  const paced = [
    fromElsewhere(world, 'pacePlan', () => pacePlan),
    '/pacing',
    () => expect(button(page, 'Saved')).toBeVisible(),
  ];
  // prettier-ignore
  return [
    ['exports', 'A calendar file', '/plan', /^Add to a calendar/],
    ['sessionActions', /^Move it to/, session, 'Move or swap', /^Tue 11 Aug/],
    ['usePacing', 'Drop your changes?', '/pacing', type('Run 1 time', '5:01'), pick(page, /^Men/)],
    ['usePacing', 'Delete this pace plan?', ...paced, 'Delete pace plan'],
    ['goal', 'Replace your pace plan?', ...paced, '/forecast', type('Goal finish time', '1:25:00'), 'Save goal'],
    ['useRaceResult', 'Remove this race?', '/race-result?undated=1', 'Remove this race'],
    ['sessionActions', 'Finish this plan?', passDays(80), '/plan', 'Finish plan'],
  ];
}

function accountDialogs(world: World): DialogRow[] {
  const { page, server, account } = world;
  const { type } = stepsIn(world);
  const startPlanElsewhere = async () => account.pushPlan(await twelveWeeks(account, '2026-08-10'));
  async function spareKnees() {
    const knees = page.getByRole('checkbox', { name: 'Knees' });
    if (await knees.isChecked()) await knees.click();
    await knees.click();
  }
  const setOffline = (isOffline: boolean) => () => page.context().setOffline(isOffline);
  async function loseSession() {
    await page.route('**/sync*', (route) =>
      route.fulfill({ status: 401, json: { error: { code: 'unauthorized' } } }),
    );
    await page.goto('/');
    await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
    await page.unrouteAll();
  }
  async function signInToErasedAccount() {
    await loseSession();
    const erased = await createAccount(server);
    await erased.open(page);
    await loseSession();
    await erased.call('/me', undefined, 'DELETE');
    await signInOnScreen(page, server, erased.email);
  }
  // prettier-ignore
  return [
    ['usePlanUpkeep', 'Two plans were running', startPlanElsewhere, '/'],
    ['useStartPlan', 'Abandon your current plan?', START_PLAN, 'Start this plan'],
    ['useAbandonPlan', 'Abandon this plan?', () => expect(page).toHaveURL(/plan$/), 'Abandon plan'],
    ['LimitChoices', 'Does running hurt?', '/settings', /^Limits/, spareKnees],
    ['useKitForm', 'Remove Home?', '/settings/kit?id=home', 'Remove kit'],
    ['useLeaveGuard', 'Discard your changes?', '/settings', /^Contact/, type('Subject', 'Sleds'), 'Back'],
    ['useAccountActions', 'Sign out without a connection?', setOffline(false), '/settings/account', setOffline(true), 'Sign out'],
    ['account', 'Keep the training on this device?', setOffline(false), signInToErasedAccount],
    ['useAccountActions', 'Delete your account?', loseSession, () => account.open(page, '/settings/account'), 'Delete account'],
  ];
}

function workoutDialogs(world: World): DialogRow[] {
  const { page, account, logId } = world;
  const { type, pass, start, played } = stepsIn(world);
  const EDITOR = '/edit?workoutId=workout';
  const ownName = () => type('Name', randomUUID())();
  async function editElsewhere() {
    const title = randomUUID();
    const held = (await account.stored('workout')).find(({ id }) => id === 'workout');
    await fromElsewhere(world, 'workout', () => ({ ...held, title }))();
    await page.goto('/workouts');
    await expect(page.getByText(title)).toBeVisible();
  }
  const aRun = (time: string) => [
    '/log-training',
    type('Duration', time),
    type('Distance (km)', '12'),
    'Save',
  ];
  // prettier-ignore
  return [
    ['useLogForm', 'Is that right?', ...aRun('0:00:58')],
    ['saveLog', 'Which day was this?', ...aRun('58:00')],
    ['SplitSheet', 'Discard this change?', `/log-edit?id=${logId}`, /^Run, .*Change$/, type('Time', 'soon'), 'Close'],
    ['useLogActions', 'Delete this log?', `/log/${logId}`, 'Delete log'],
    ['useLiveWorkoutDuties', 'Discard this workout?', '/benchmark/one-bell', start, ...played, 'Discard workout'],
    ['usePlayerScreen', 'End this workout?', '/workout/workout', start, 'End'],
    ['useStartWorkout', 'A workout is in progress', '/benchmark/one-bell', start, '/workout/workout', 'Start'],
    ['useLiveWorkoutDuties', 'Keep this workout?', '/workout/workout', start, pass(7 * 3600), '/'],
    ['useEditor', 'This workout has changed', EDITOR, ownName, editElsewhere, EDITOR, 'Save'],
    ['useEditor', 'Remove this block?', EDITOR, 'Remove block 1'],
    ['useMyWorkouts', /^Delete “/, '/workout/workout', 'Delete'],
  ];
}

export const DOCKS = { 'plans and settings': planDocks, workouts: workoutDocks };
export const DIALOGS = { plans: planDialogs, account: accountDialogs, workouts: workoutDialogs };

import { expect, type Page } from '@playwright/test';
import { createAccount, freshEmail } from './account';
import { type AppServer } from './appServer';
import { trainUntil } from './trainedAthlete';
import { button, field, fixRandom } from './training';
import { HOME_AND_GYM } from './trainingDay';

const START = '2026-08-03';
/** The Monday of week 9, by when there are benchmarks and a simulation to show. */
const TODAY = '2026-09-28';
const RACE = '2026-10-24';

type Name = string | RegExp;
/** A path opens it; anything else is the name of a button to press, or a step of its own. */
type Step = Name | (() => Promise<unknown>);
/** A view: its name, its file under `frontend/app`, the steps from the view before, and a text that it shows once loaded. */
type Stop = [name: string, route: string, steps: Step[], shows: Name];

interface Tour {
  day: string;
  signedOut?: boolean;
  stops: (world: World) => Stop[];
}

type World = Partial<Awaited<ReturnType<typeof athleteOn>>> & { page: Page; server: AppServer };

async function athleteOn(day: string, page: Page, server: AppServer) {
  const account = await createAccount(server, { ...HOME_AND_GYM, goalSec: 5400 });
  const { plan, logs } = await trainUntil(account, START, day);
  const [event] = (await account.call('/events')).events;
  const [athlete] = (await account.call('/search?q=ruderstrom')).athletes;
  await account.open(page);
  return {
    eventId: event.id,
    athleteId: athlete.id,
    sessionId: plan.sessions.find(({ scheduledDate }) => scheduledDate >= day).id,
    logId: logs.findLast(({ kind }) => kind === 'run_intervals').id,
  };
}

function entrance({ page, server }: World): Stop[] {
  const email = freshEmail();
  const typeEmail = () => page.getByRole('textbox', { name: /email/i }).fill(email);
  const typeCode = async () =>
    page.getByRole('textbox', { name: /code/i }).fill(await server.codeFor(email));
  const pickBell = () => page.getByRole('checkbox', { name: 'Kettlebell' }).click();
  const pickLoads = () => page.getByRole('radio', { name: /^Women/ }).click();
  // prettier-ignore
  return [
    ['sign-in', '(auth)/sign-in', ['/'], /not affiliated/],
    ['sign-in code', '(auth)/sign-in', [typeEmail, /^Send.*code/i], 'Sign in'],
    ['onboarding', 'onboarding', [typeCode, 'Sign in', pickBell], /^Another weight/],
    ['Today with no plan', '(tabs)/index', [pickLoads, 'Start training'], 'No plan yet'],
    ['empty Progress', '(tabs)/progress', ['/progress'], 'No workouts logged yet'],
    ['unknown link', '+not-found', ['/nowhere'], 'This link leads nowhere'],
    ['Settings', 'settings/index', ['/settings'], 'Units'],
    ['profile', 'settings/profile', [/^Profile/], 'Where you are now'],
    ['kits', 'settings/kits', ['Back', /^Kits/], 'Trips'],
    ['trip sheet', 'settings/kits', ['Add a trip'], 'First day'],
    ['kit', 'settings/kit', ['Close', 'Add a kit'], 'Kit name'],
    ['services', 'settings/services', ['Back', 'Back', /^Connected services/], /^These are stand-ins/],
    ['contact', 'settings/contact', ['Back', /^Contact/, 'Send'], 'Subject'],
    ['account', 'settings/account', ['Back', /^Account and sync/], 'Leave for good'],
    ['question', 'settings/account', ['Delete account'], 'Cancel'],
  ];
}

// prettier-ignore
const plans = ({ sessionId }: World): Stop[] => [
  ['Today', '(tabs)/index', [], 'Race readiness'],
  ['Plans', '(tabs)/plans', ['/plans'], 'Recommended'],
  ['race sheet', '(tabs)/plans', [/^Choose your race/], /Sample$/],
  ['program', 'program/[id]', ['/program/relay-advanced-8w-5d'], /^Week 2/],
  ['program session', 'program/[id]', [/^5 km time trial/], 'Warm-up'],
  ['start plan', 'start-plan', ['/start-plan?templateId=relay-advanced-8w-5d&raceDate=2026-12-19'], 'Training days'],
  ['plan', 'plan', ['/plan'], 'Abandon plan'],
  ['session options', 'plan', [/^Options for .*Today/], 'Move or swap'],
  ['move sheet', 'plan', ['Move or swap'], /^Planned for/],
  ['time off', 'plan-time-off', ['Close', 'Time off'], 'What changes'],
  ['plan change', 'plan-change', ['Back', /^Change date/], 'Rebuild plan'],
  ['session', 'session/[id]', [`/session/${sessionId}`], 'The workout'],
];

// prettier-ignore
const answers = (): Stop[] => [
  ['race guide', '(tabs)/plans', ['/plans', 'Which division?'], 'What the race is'],
  ['doubles start', 'start-plan', ['/start-plan?templateId=doubles-beginner-8w-3d&raceDate=2026-11-28', /^My week/, /^Saturday, /], 'What grows'],
  ['why this plan', 'why-plan', ['/why-plan', /^Long run, /], 'Week 2'],
  ['intake', 'intake', ['Change my answers', /^Running now/, /^Strength now/, /^Racing/], 'Weak spots'],
  ['my week', 'my-week', ['/my-week', /^Tuesday, /, /^Add a class/], 'What would change'],
];

function workouts({ page, sessionId }: World): Stop[] {
  const search = () => page.getByLabel('Search exercises').fill('single');
  // prettier-ignore
  return [
    ['Generate', '(tabs)/generate', ['/generate', /^More options/], 'Spare my'],
    ['exclusion sheet', '(tabs)/generate', ['Choose exercises'], 'Never give me'],
    ['draft', '(tabs)/generate', ['Close', 'Generate'], 'Regenerate'],
    ['swap sheet', '(tabs)/generate', [/^Swap /], 'Never give me this'],
    ['My Workouts', 'workouts', ['/workouts'], /Not done yet/],
    ['workout', 'workout/[id]', [/Not done yet/], 'Start'],
    ['exercise sheet', 'workout/[id]', [/^Run, 1 km/], 'Run'],
    ['editor', 'edit', [`/edit?sessionId=${sessionId}`], 'Add block'],
    ['item sheet', 'edit', [/^Edit /], 'Done'],
    ['exercise picker', 'edit', ['Done', 'Add exercise', search], /single-leg deadlift/],
    ['player', 'player', ['/workout/workout', 'Start', lapAfter(page, 300)], 'Last split'],
    ['split sheet', 'player', [/^Last split/], 'Splits, latest first'],
    ['workout under way', '(tabs)/index', ['/'], 'Test piece'],
    ['finish', 'finish', ['/player', lapAfter(page, 610), lapAfter(page, 930)], 'Save workout'],
  ];
}

function lapAfter(page: Page, sec: number): Step {
  return async () => {
    await page.clock.setFixedTime(Date.parse(`${TODAY}T09:00:00Z`) + sec * 1000);
    await button(page, 'Lap').click();
  };
}

function results({ page, sessionId, logId, eventId, athleteId }: World): Stop[] {
  const search = () => field(page, 'Search events, athletes and results').fill('ruderstrom');
  const enterTime = () => field(page, 'Finish time').fill('1:28:40');
  // prettier-ignore
  return [
    ['race day', '(tabs)/index', [], 'Pace plan'],
    ['race result', 'race-result', [`/race-result?sessionId=${sessionId}`, /^Splits/], 'Run 1'],
    ['wrap-up', 'wrap-up', [enterTime, 'Save result'], 'Benchmarks'],
    ['Progress', '(tabs)/progress', ['/progress'], 'All workouts'],
    ['history', 'history', ['History'], 'Oct 2026'],
    ['log', 'log/[id]', [`/log/${logId}`], 'Splits'],
    ['log edit', 'log-edit', ['Edit log'], 'Active time'],
    ['readiness', 'readiness', ['/readiness'], 'Rehearsed'],
    ['Races', '(tabs)/races', ['/races'], 'Upcoming events'],
    ['search', '(tabs)/races', [search], 'Athletes'],
    ['event', 'race/[id]', [`/race/${eventId}`], /Wave/],
    ['athlete', 'racer/[id]', [`/racer/${athleteId}`], 'Country'],
    ['pacing', 'pacing', ['/pacing'], 'Run 8'],
  ];
}

/** Between them, these pass every route and the main sheets, with real data. */
export const TOURS: Record<string, Tour> = {
  'sign-in and settings': { day: TODAY, signedOut: true, stops: entrance },
  plans: { day: TODAY, stops: plans },
  'answers and the week': { day: TODAY, stops: answers },
  workouts: { day: TODAY, stops: workouts },
  'results and races': { day: RACE, stops: results },
};

function take(page: Page, step: Step) {
  if (typeof step === 'function') return step();
  if (typeof step === 'string' && step.startsWith('/')) return page.goto(step);
  return button(page, step).first().click();
}

/** The address of a route's screen. Any address may lead to the one for unknown links. */
function addressOf(route: string) {
  const path = route.replace(/\(\w+\)\/|\/?index$/g, '').replace(/\[id\]|\+not-found/, '[^/]+');
  return new RegExp(`//[^/]+/${path}(\\?|$)`);
}

export async function walk(
  { day, signedOut, stops }: Tour,
  page: Page,
  server: AppServer,
  look: (name: string) => Promise<void>,
) {
  await fixRandom(page);
  await page.clock.setFixedTime(new Date(`${day}T09:00:00Z`));
  const athlete = signedOut ? {} : await athleteOn(day, page, server);
  for (const [name, route, steps, shows] of stops({ page, server, ...athlete })) {
    for (const step of steps) await take(page, step);
    await expect(page, name).toHaveURL(addressOf(route));
    const text = page.getByText(shows, { exact: true }).filter({ visible: true });
    await expect(text.last(), name).toBeVisible();
    await look(name);
  }
}

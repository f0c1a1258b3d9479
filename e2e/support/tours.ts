import { type Item } from '@hyrox/domain/model/workout';
import { expect, type Page } from '@playwright/test';
import { aRecording, fitOf } from '../../domain/test/support/watchFiles';
import { createAccount, freshEmail } from './account';
import { type AppServer } from './appServer';
import { chooseFiles } from './files';
import { trainUntil } from './trainedAthlete';
import { button, field, fixRandom } from './training';
import { HOME_AND_GYM } from './trainingDay';

const START = '2026-08-03';
/** The Monday of week 9, by when there are benchmarks and a simulation to show. */
const TODAY = '2026-09-28';
const RACE = '2026-10-24';

const STATION_TIMES = Object.entries({
  SkiErg: '4:50',
  'Sled Push': '3:10',
  'Sled Pull': '7:05',
  'Burpee Broad Jump': '6:20',
  Row: '5:10',
  'Farmers Carry': '2:15',
  'Sandbag Lunges': '4:55',
  'Wall Balls': '7:30',
});
/** A table as pasted from a results page. */
const RESULT = [
  ...STATION_TIMES.map(
    ([name, time], leg) => `Running ${leg + 1}\t5:${leg + 10}\n${name}\t${time}`,
  ),
  'Overall Time\t1:28:40',
].join('\n');

type Name = string | RegExp;
/** A path opens it; anything else is the name of a button to press, or a step of its own. */
export type Step = Name | (() => Promise<unknown>);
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
  const ahead = plan.sessions.filter(({ scheduledDate }) => scheduledDate >= day);
  const holding = (wanted: (item: Item) => boolean) =>
    ahead.find(({ workoutId }) =>
      plan.workouts[workoutId]?.blocks.some(({ items }) => items.some(wanted)),
    )?.id;
  return {
    eventId: event.id,
    athleteId: athlete.id,
    sessionId: ahead[0].id,
    liftSessionId: holding(({ anchor }) => anchor),
    stationSessionId: holding(({ exerciseId }) => exerciseId === 'sled_push'),
    logId: logs.findLast(({ kind }) => kind === 'run_intervals').id,
  };
}

function entrance({ page, server }: World): Stop[] {
  const email = freshEmail();
  const typeEmail = () => page.getByRole('textbox', { name: /email/i }).fill(email);
  const typeCode = async () =>
    page.getByRole('textbox', { name: /code/i }).fill(await server.codeFor(email));
  const pickBell = () => page.getByRole('checkbox', { name: 'Kettlebell' }).click();
  // prettier-ignore
  return [
    ['sign-in', '(auth)/sign-in', ['/'], /not affiliated/],
    ['sign-in code', '(auth)/sign-in', [typeEmail, /^Send.*code/i], 'Sign in'],
    ['onboarding', 'onboarding', [typeCode, 'Sign in', pickBell], /^Another weight/],
    ['Today with no plan', '(tabs)/index', [pick(page, /^Women/), 'Start training'], 'No plan yet'],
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
  ['Today', '(tabs)/index', [], 'Start'],
  ['Plans', '(tabs)/plans', ['/plans'], 'Recommended'],
  ['race sheet', '(tabs)/plans', [/^Choose your race/], /Sample$/],
  ['program', 'program/[id]', ['/program/relay-advanced-8w-5d'], /^Week 2/],
  ['program session', 'program/[id]', [/^5 km time trial/], 'Warm-up'],
  ['start plan', 'start-plan', ['/start-plan?templateId=relay-advanced-8w-5d&raceDate=2026-12-19'], 'Training days'],
  ['plan', 'plan', ['/plan'], 'Abandon plan'],
  ['session options', 'plan', [/^Options for .*Today/], 'Move or swap'],
  ['move sheet', 'plan', ['Move or swap'], /^Planned for/],
  ['time off', 'plan-time-off', ['Close', 'Time off or trip'], 'What would change'],
  ['plan change', 'plan-change', ['Back', 'Race'], 'Rebuild plan'],
  ['tune-up race', 'plan-tune-up', ['Add a tune-up race'], 'Add to the plan'],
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
    ['player', 'player', ['/workout/workout', 'Start', passTo(page, 300), 'Lap'], 'Last split'],
    ['split sheet', 'player', [/^Last split/], 'Splits, latest first'],
    ['workout under way', '(tabs)/index', ['/'], 'Test piece'],
    ['finish', 'finish', ['/player', passTo(page, 610), 'Lap', passTo(page, 930), 'Lap'], 'Save workout'],
  ];
}

// prettier-ignore
const lifts = ({ page, liftSessionId, stationSessionId }: World): Stop[] => [
  ['benchmarks', 'benchmarks', ['/benchmarks'], 'The Fifty'],
  ['benchmark', 'benchmark/[id]', ['/benchmark/one-bell'], 'Blocks'],
  ['station guide', 'session/[id]', [`/session/${stationSessionId}`, /^Sled push/, 'Race technique', 'How to pace it'], 'What the judge asks'],
  ['log a session', 'log-training', [`/log-training?sessionId=${liftSessionId}`], 'Save as planned'],
  ['player on a lift', 'player', [`/session/${liftSessionId}`, /^Start/, passTo(page, 10), /^Skip (the )?warm-up/, passTo(page, 60)], 'Log set'],
  ['rest between sets', 'player', [passTo(page, 100), 'Log set'], /^Set 2/],
  ['partner options', '(tabs)/generate', ['/generate', pick(page, 'Partner')], 'Partner’s loads'],
  ['draft over a live workout', '(tabs)/generate', ['Generate'], 'Regenerate'],
];

export function pick(page: Page, name: Name): Step {
  return () => page.getByRole('radio', { name }).click();
}

function passTo(page: Page, sec: number): Step {
  return () => page.clock.setFixedTime(Date.parse(`${TODAY}T09:00:00Z`) + sec * 1000);
}

function raceDay({ page, sessionId }: World): Stop[] {
  const pasteResult = () => field(page, 'Paste the table from your results page').fill(RESULT);
  // prettier-ignore
  return [
    ['race day', '(tabs)/index', [], 'Enter your result'],
    ['forecast', 'forecast', ['/forecast'], 'Your races'],
    ['race card', 'race-week', [/^Race card/], 'Run 8'],
    ['station plan', 'race-week', [/Wall balls .*Change$/], 'Your own sets'],
    ['race morning', 'race-week', ['Close', pick(page, 'Morning')], 'Your wave time'],
    ['race checklist', 'race-week', [pick(page, 'Checklist')], 'Plan the journey'],
    ['pacing', 'pacing', ['/pacing'], 'Run 8'],
    ['race result', 'race-result', [`/race-result?sessionId=${sessionId}`, /^Splits/, pasteResult], 'Run 1'],
    ['wrap-up', 'wrap-up', ['Save result'], 'See every week'],
    ['debrief', 'debrief/[id]', [/^How the race went/], 'Segment by segment'],
  ];
}

function results({ page, logId, eventId, athleteId }: World): Stop[] {
  const search = () => field(page, 'Search events, athletes and results').fill('ruderstrom');
  const pickRun = () =>
    chooseFiles(page, { 'run.fit': fitOf(aRecording({ start: `${TODAY}T06:00:00Z` })) });
  // prettier-ignore
  return [
    ['Progress', '(tabs)/progress', ['/progress', /^Forecast, week by week/], 'All workouts'],
    ['log training', 'log-training', ['Log training'], 'What did you do?'],
    ['import', 'import-files', ['Back', 'Import from a watch', pickRun], 'Save 1 workout'],
    ['history', 'history', ['/history'], 'Sep 2026'],
    ['log', 'log/[id]', [`/log/${logId}`], 'Splits'],
    ['log edit', 'log-edit', ['Edit log'], 'Save changes'],
    ['Races', '(tabs)/races', ['/races'], 'Upcoming events'],
    ['search', '(tabs)/races', [search], 'Athletes'],
    ['event', 'race/[id]', [`/race/${eventId}`], /Wave/],
    ['athlete', 'racer/[id]', [`/racer/${athleteId}`], 'Country'],
  ];
}

/** Between them, these pass every route and the main sheets, with real data. */
export const TOURS: Record<string, Tour> = {
  'sign-in and settings': { day: TODAY, signedOut: true, stops: entrance },
  plans: { day: TODAY, stops: plans },
  'answers and the week': { day: TODAY, stops: answers },
  workouts: { day: TODAY, stops: workouts },
  'benchmarks and lifts': { day: TODAY, stops: lifts },
  'race day': { day: RACE, stops: raceDay },
  'results and races': { day: TODAY, stops: results },
};

export function take(page: Page, step: Step) {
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

import { fireEvent, screen, within } from 'expo-router/testing-library';
import { pick, press } from './support/athlete';
import { passTime, renderApp } from './support/renderApp';
import { type } from './support/training';

const OFFLINE = 'Race data needs a connection';
const namesIn = (scope, pattern = /./) =>
  scope
    .queryAllByRole('button', { name: pattern })
    .map((row) => (row.props.accessibilityLabel ?? row.props['aria-label']).split(',')[0]);
const group = (name) => namesIn(within(screen.getByLabelText(name)));

async function search(text) {
  await type('Search events, athletes and results', text);
  await passTime(300);
  await passTime(100);
}

async function choose(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await passTime();
}

it('acceptance 10: sorted by personal best, a startlist ascends with blanks last', async () => {
  await renderApp({ path: '/races' });
  await press(/^Berlin Indoor Race/);
  await choose('Name');
  expect(namesIn(screen, /Wave/)).toEqual([
    'Ana Martín',
    'Ben Novak',
    "Liam O'Neill",
    'Zoë Berling',
  ]);
  await choose('Personal best');
  expect(namesIn(screen, /Wave/)).toEqual([
    "Liam O'Neill",
    'Zoë Berling',
    'Ana Martín',
    'Ben Novak',
  ]);
});

it('offline, a startlist that is held whole can still be sorted', async () => {
  const app = await renderApp({ path: '/race/berlin' });
  await app.setOnline(false);
  await choose('Wave');
  expect(namesIn(screen, /, .*Wave/)).toEqual([
    'Ben Novak',
    'Zoë Berling',
    "Liam O'Neill",
    'Ana Martín',
  ]);
});

it('a past event opens on its results, in finishing order', async () => {
  await renderApp({ path: '/race/hamburg' });
  await passTime();
  expect(namesIn(screen, /Rank/)).toEqual(["Liam O'Neill", 'Zoë Berling', 'Ana Martín']);
  await choose('Pro');
  expect(screen.getByText(/^No results have been published/)).toBeOnTheScreen();
});

it('a search says when more athletes match than it lists', async () => {
  const { api } = await renderApp({ path: '/races' });
  const [zoe] = api.races.athletes;
  api.races.athletes = Array.from({ length: 650 }, (_, index) => ({ ...zoe, id: `zoe-${index}` }));
  await search('zoe');
  expect(screen.getByText(/^More than 20 match/)).toBeOnTheScreen();
});

it('acceptance 11: a name finds Events, Athletes and Results in separate groups', async () => {
  await renderApp({ path: '/races' });
  await search('berlin');
  expect(group('Events')).toEqual(['Berlin Indoor Race']);
  expect(group('Athletes')).toEqual(['Zoë Berling']);
  expect(group('Results')).toEqual(['Zoë Berling at Hamburg Harbour Race']);
  await press(/^Zoë Berling at/);
  expect(screen.getByText('Sandbag lunge')).toBeOnTheScreen();
});

it('a slow old answer replaces no newer one, online or in the cache that offline shows', async () => {
  const app = await renderApp({ path: '/races' });
  app.api.delayMs = 3000;
  await search('liam');
  app.api.delayMs = 0;
  await search('novak');
  await passTime(5000);
  expect(group('Athletes')).toEqual(['Ben Novak']);

  await app.setOnline(false);
  await app.relaunch('/races');
  await search('martin');
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  expect(screen.getByText('Last results, for “novak”')).toBeOnTheScreen();
  expect(group('Athletes')).toEqual(['Ben Novak']);

  await app.setOnline(true);
  expect(screen.queryByText(OFFLINE)).toBeNull();
  expect(group('Athletes')).toEqual(['Ana Martín']);
});

it('a pace plan opened from an event follows one edited segment, and is saved for that race', async () => {
  const app = await renderApp({ path: '/race/berlin' });
  await press('Plan my pacing');
  await type('Target finish time', '1:32:28');
  expect(screen.getByLabelText('Run 1 time')).toHaveDisplayValue('5:48');
  await type('Run 1 time', '5.00');
  expect(screen.getByLabelText('Target finish time')).toHaveDisplayValue('1:31:40');
  await press('Save pace plan');
  await type('Row time', 'soon');
  await press('Save pace plan');
  expect(screen.getByText(/^Row: Enter a time/)).toBeOnTheScreen();
  expect(app.stored('pacePlan')).toMatchObject([{ raceEventId: 'berlin', targetSec: 5500 }]);

  await app.relaunch('/pacing?eventId=berlin');
  expect(screen.getByLabelText('Run 1 time')).toHaveDisplayValue('5:00');
  await type('Run 2 time', '5.10');
  pick('Race', 'none');
  await passTime();
  await press('Cancel');
  expect(screen.getByLabelText('Run 2 time')).toHaveDisplayValue('5:10');
});

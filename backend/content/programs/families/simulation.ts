import { STATION_IDS } from '@hyrox/domain/model/vocabulary';
import { family } from '../family';
import { forTime, run, station, type Three } from '../notation';

export const simulation = family<{ name: string; share: Three; note: string }>({
  id: 'race-simulation',
  title: 'Race simulation',
  purpose: 'Every run and station in race order, to rehearse your pacing.',
  kind: 'simulation',
  focus: 'mixed',
  hard: true,
  steps: [
    {
      name: 'Quarter',
      share: [0.25, 0.25, 0.25],
      note: 'Learn the order and the standards. Keep the runs at race pace, though they are short.',
    },
    {
      name: 'Half',
      share: [0.5, 0.5, 0.5],
      note: 'Go at the pace that you could hold for the whole race. Press Lap after each part.',
    },
    {
      name: 'Full',
      share: [0.75, 1, 1],
      note: 'Your dress rehearsal: same breakfast, kit and drinks. Hold back a little, and save your best for race day.',
    },
  ],
  heading: ({ name, share }, { by }) => ({
    title: `${by(...share) === 0.75 ? 'Three-quarter' : name} simulation`,
    raceShare: by(...share),
  }),
  blocks: ({ share, note }, { by }) => [
    forTime(
      'Race order',
      { rounds: 1, note },
      STATION_IDS.flatMap((id) => [run(1000 * by(...share), 'race'), station(id, by(...share))]),
    ),
  ],
});

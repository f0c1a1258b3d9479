import { STATION_IDS } from '@hyrox/domain/model/vocabulary';
import { family } from '../family';
import { forTime, run, seconds, station } from '../notation';

export const relaySimulation = family<{ title: string; legShare: number; tourShare: number }>({
  id: 'relay-simulation',
  title: 'Relay simulation',
  purpose:
    'Your two legs at race effort with a wait between, then a steady lap of the whole course.',
  kind: 'simulation',
  focus: 'mixed',
  hard: true,
  legBlock: 0,
  steps: [
    { title: 'First relay simulation', legShare: 0.4, tourShare: 0.15 },
    { title: 'Second relay simulation', legShare: 0.8, tourShare: 0.3 },
    { title: 'Relay dress rehearsal', legShare: 1, tourShare: 0.3 },
  ],
  // Two legs are a quarter of the course.
  heading: ({ title, legShare, tourShare }) => ({ title, raceShare: legShare / 4 + tourShare }),
  blocks: ({ legShare, tourShare }) => [
    forTime(
      'Your legs',
      { rounds: 1, note: 'Race both legs. The walk is your wait for teammates: stay warm.' },
      [
        run(1000 * legShare, 'interval'),
        station('farmers_carry', legShare, { rpe: 9 }),
        seconds('walk', legShare * 600, { rpe: 2 }),
        run(1000 * legShare, 'interval'),
        station('wall_ball', legShare, { rpe: 9 }),
        seconds('walk', 240, { rpe: 2 }),
      ],
    ),
    forTime(
      'The whole course',
      { rounds: 1, note: 'Steady. Know every station, in case a teammate has to swap.' },
      STATION_IDS.flatMap((id) => [
        run(1000 * tourShare, 'easy'),
        station(id, tourShare, { rpe: 6 }),
      ]),
    ),
  ],
});

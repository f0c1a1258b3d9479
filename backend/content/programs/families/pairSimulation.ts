import { STATION_IDS } from '@hyrox/domain/model/vocabulary';
import { family } from '../family';
import { forTime, run, station, type Three } from '../notation';

export const pairSimulation = family<{ name: string; share: Three }>({
  id: 'doubles-simulation',
  title: 'Doubles simulation',
  purpose: 'All the running and your half of every station, in race order.',
  kind: 'simulation',
  focus: 'mixed',
  hard: true,
  steps: [
    { name: 'Quarter', share: [0.25, 0.25, 0.25] },
    { name: 'Half', share: [0.5, 0.5, 0.5] },
    { name: 'Full', share: [0.75, 1, 1] },
  ],
  heading: ({ name, share }, { by }) => ({
    title: `${by(...share) === 0.75 ? 'Three-quarter' : name} doubles simulation`,
    raceShare: by(...share),
  }),
  blocks: ({ share }, { by, alone }) => [
    forTime(
      'Race order',
      {
        rounds: 1,
        note: alone
          ? 'The station amounts are your half. Do each in fast turns, stand still between them for as long as your partner would work, then press Lap.'
          : 'The station amounts are your half. Swap before you slow down, and press Lap when you have both finished.',
      },
      STATION_IDS.flatMap((id) => [
        run(1000 * by(...share), 'race'),
        station(id, by(...share) / 2, { rpe: 8, inTurns: true }),
      ]),
    ),
  ],
});

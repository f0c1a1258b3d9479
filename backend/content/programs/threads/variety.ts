import { type Threads } from '@hyrox/domain/model/threads';
import { type Level, LEVELS } from '@hyrox/domain/model/vocabulary';
import { amrap, emom, metres, reps, seconds, sets } from '@hyrox/domain/program/notation';

const STEADY = 'Steady, not all out. Every round should take the same time.';
const ON_THE_MINUTE = 'Finish each minute with time to breathe.';

/** What changes from week to week. AMRAPs and EMOMs take turns, so that any two weeks have both. */
export function varietyOf(level: Level): Pick<Threads, 'circuits' | 'accessories'> {
  const by = (...figures: [beginner: number, intermediate: number, advanced: number]): number =>
    figures[LEVELS.indexOf(level)] ?? figures[0];
  const steady = { timeCapSec: 60 * by(15, 20, 25), note: STEADY };
  const onTheMinute = { rounds: by(4, 5, 6), minRounds: 2, note: ON_THE_MINUTE };
  const pair = { rounds: by(2, 3, 3), restSec: 60 };
  return {
    circuits: [
      amrap('Row, burpee, carry', steady, [
        metres('row', by(200, 250, 300)),
        metres('burpee_broad_jump', by(10, 10, 20)),
        metres('farmers_carry', 50),
      ]),
      emom('Ski, swing, push', onTheMinute, [
        metres('ski', by(100, 150, 150)),
        reps('kb_swing', by(10, 15, 15)),
        reps('push_up', by(6, 10, 15)),
        metres('farmers_carry', 50),
      ]),
      amrap('Ski, clean, step', steady, [
        metres('ski', by(200, 250, 300)),
        reps('kb_goblet_clean', 10),
        reps('step_back_burpee', by(6, 8, 10)),
      ]),
      emom('Row, press, burpee', onTheMinute, [
        metres('row', by(100, 150, 150)),
        reps('kb_push_press', by(8, 12, 16)),
        metres('burpee_broad_jump', 10),
        seconds('plank', by(30, 40, 45)),
      ]),
    ],
    accessories: [
      sets('Pull and press', pair, [
        reps('db_row', 16, { rpe: 6 }),
        reps('db_push_press', 10, { rpe: 6 }),
      ]),
      sets('Push and trunk', pair, [
        reps('push_up', by(6, 10, 15), { rpe: 6 }),
        seconds('side_plank', 60, { rpe: 6 }),
      ]),
      sets('Pull and calves', pair, [
        reps('db_row', 20, { rpe: 6 }),
        reps('calf_raise', 20, { rpe: 6 }),
      ]),
    ],
  };
}

import type { RaceCategory } from '@hyrox/domain/model/vocabulary';
import { backHalf } from './families/backHalf';
import { chipper } from './families/chipper';
import { deadliftDay } from './families/deadliftDay';
import { engineAmrap } from './families/engineAmrap';
import { fastKilometres } from './families/fastKilometres';
import { frontHalf } from './families/frontHalf';
import { gripCarry } from './families/gripCarry';
import { heavySleds } from './families/heavySleds';
import { legStations } from './families/legStations';
import { longRepeats } from './families/longRepeats';
import { longRun } from './families/longRun';
import { pairKilometres } from './families/pairKilometres';
import { pairSimulation } from './families/pairSimulation';
import { proStrength } from './families/proStrength';
import { racePace } from './families/racePace';
import { relayLegs } from './families/relayLegs';
import { relayRun } from './families/relayRun';
import { relaySharpener } from './families/relaySharpener';
import { relaySimulation } from './families/relaySimulation';
import { backInTurns, frontInTurns } from './families/runAndTurns';
import { runAndWork } from './families/runAndWork';
import { sharpener } from './families/sharpener';
import { simulation } from './families/simulation';
import { sledPower } from './families/sledPower';
import { sledRun } from './families/sledRun';
import { sledTurns } from './families/sledTurns';
import { stationTurns } from './families/stationTurns';
import { tempoRun } from './families/tempoRun';
import { transitions } from './families/transitions';
import { wallBalls } from './families/wallBalls';
import type { Family } from './family';

interface Category {
  name: string;
  summary: string;
  /** Each pair is a family of the week tables, and the one this category trains in its place. */
  swaps: readonly (readonly [Family, Family])[];
  /** A beginner's station loads, as a share of the week's. */
  beginnerLoad?: number;
}

export const CATEGORIES: Record<RaceCategory, Category> = {
  open: {
    name: 'Open',
    summary:
      'Running, strength and all eight stations, building to Open loads and a race rehearsal.',
    swaps: [],
  },
  pro: {
    name: 'Pro',
    summary: 'Heavier lifting and overloaded sleds, building towards Pro loads.',
    swaps: [
      [sledPower, heavySleds],
      [deadliftDay, proStrength],
      [engineAmrap, gripCarry],
    ],
    // At least the Open load on every station, without a jump that a beginner cannot make safely.
    beginnerLoad: 0.8,
  },
  doubles: {
    name: 'Doubles',
    summary:
      'All 8 km of running, with short, hard turns at the stations. Train together or alone.',
    swaps: [
      [simulation, pairSimulation],
      [racePace, pairKilometres],
      [tempoRun, pairKilometres],
      [sledPower, sledTurns],
      [engineAmrap, stationTurns],
      [gripCarry, stationTurns],
      [runAndWork, stationTurns],
      [frontHalf, frontInTurns],
      [backHalf, backInTurns],
      [chipper, backInTurns],
    ],
  },
  relay: {
    name: 'Relay',
    summary: 'Fast kilometres, and the two stations that you will take for your team.',
    swaps: [
      [simulation, relaySimulation],
      [longRun, relayRun],
      [racePace, fastKilometres],
      [longRepeats, fastKilometres],
      [tempoRun, fastKilometres],
      [engineAmrap, legStations],
      [wallBalls, legStations],
      [gripCarry, legStations],
      [deadliftDay, legStations],
      [sledRun, deadliftDay],
      [sharpener, relaySharpener],
      [runAndWork, relayLegs],
      [frontHalf, relayLegs],
      [backHalf, relayLegs],
      [chipper, relayLegs],
      [transitions, relayLegs],
    ],
  },
};

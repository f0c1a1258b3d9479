import { backHalf } from '../families/backHalf';
import { baseRun } from '../families/baseRun';
import { bodyBasics } from '../families/bodyBasics';
import { cruise } from '../families/cruise';
import { cutbackRun } from '../families/cutbackRun';
import { deadliftDay } from '../families/deadliftDay';
import { easyCircuit } from '../families/easyCircuit';
import { easyErgs } from '../families/easyErgs';
import { easyRun } from '../families/easyRun';
import { engineAmrap } from '../families/engineAmrap';
import { ergIntervals } from '../families/ergIntervals';
import { fartlek } from '../families/fartlek';
import { fiveKmTrial } from '../families/fiveKmTrial';
import { frontHalf } from '../families/frontHalf';
import { gripCarry } from '../families/gripCarry';
import { kbCircuit } from '../families/kbCircuit';
import { kbPower } from '../families/kbPower';
import { kbStrength } from '../families/kbStrength';
import { keepStrength } from '../families/keepStrength';
import { longRepeats } from '../families/longRepeats';
import { longRun } from '../families/longRun';
import { openers } from '../families/openers';
import { progressionRun } from '../families/progressionRun';
import { racePace } from '../families/racePace';
import { recoveryRun } from '../families/recoveryRun';
import { runAndWork } from '../families/runAndWork';
import { shakeOut } from '../families/shakeOut';
import { sharpener } from '../families/sharpener';
import { shortRepeats } from '../families/shortRepeats';
import { simulation } from '../families/simulation';
import { singleLeg } from '../families/singleLeg';
import { sledPower } from '../families/sledPower';
import { sledRun } from '../families/sledRun';
import { sledSkills } from '../families/sledSkills';
import { squatDay } from '../families/squatDay';
import { stationSkills } from '../families/stationSkills';
import { stationTest } from '../families/stationTest';
import { strideRun } from '../families/strideRun';
import { taperErgs } from '../families/taperErgs';
import { taperRun } from '../families/taperRun';
import { tempoRun } from '../families/tempoRun';
import { transitions } from '../families/transitions';
import { wallBalls } from '../families/wallBalls';
import type { WeekTable } from './table';

// prettier-ignore
export const INTERMEDIATE: WeekTable = {
  extraDay: 2,
  base: [
    [fartlek,        bodyBasics,   easyErgs,     easyCircuit,   baseRun],
    [fartlek,        bodyBasics,   easyErgs,     easyCircuit,   baseRun],
    [fartlek,        bodyBasics,   easyErgs,     easyCircuit,   baseRun],
    [fartlek,        bodyBasics,   recoveryRun,  easyCircuit,   cutbackRun],
    [progressionRun, singleLeg,    easyRun,      kbCircuit,     baseRun],
    [progressionRun, singleLeg,    easyRun,      kbCircuit,     baseRun],
    [progressionRun, singleLeg,    easyRun,      kbCircuit,     baseRun],
    [progressionRun, singleLeg,    recoveryRun,  kbCircuit,     cutbackRun],
  ],
  opening: [
    [fiveKmTrial,    kbStrength,   easyRun,      stationTest,   longRun],
    [shortRepeats,   squatDay,     easyRun,      sledSkills,    longRun],
    [cruise,         kbPower,      easyErgs,     runAndWork,    longRun],
    [strideRun,      deadliftDay,  recoveryRun,  stationSkills, cutbackRun],
  ],
  build: [
    [fiveKmTrial,    squatDay,     easyRun,      sledPower,     longRun],
    [longRepeats,    kbStrength,   engineAmrap,  frontHalf,     longRun],
    [tempoRun,       deadliftDay,  easyRun,      backHalf,      longRun],
    [strideRun,      sledSkills,   easyErgs,     wallBalls,     cutbackRun],
  ],
  race: [
    [fiveKmTrial,    kbStrength,   easyRun,      stationTest,   longRun],
    [cruise,         sledPower,    engineAmrap,  simulation,    longRun],
    [longRepeats,    squatDay,     wallBalls,    easyRun,       simulation],
    [stationSkills,  strideRun,    kbPower,      sledPower,     cutbackRun],
    [racePace,       deadliftDay,  ergIntervals, easyRun,       simulation],
    [easyRun,        sledRun,      gripCarry,    backHalf,      longRun],
    [fiveKmTrial,    keepStrength, recoveryRun,  transitions,   cutbackRun],
    [taperRun,       sharpener,    taperErgs,    openers,       shakeOut],
  ],
};

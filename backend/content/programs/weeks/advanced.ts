import { backHalf } from '../families/backHalf';
import { baseRun } from '../families/baseRun';
import { bodyBasics } from '../families/bodyBasics';
import { chipper } from '../families/chipper';
import { cruise } from '../families/cruise';
import { cutbackRun } from '../families/cutbackRun';
import { deadliftDay } from '../families/deadliftDay';
import { easyCircuit } from '../families/easyCircuit';
import { easyErgs } from '../families/easyErgs';
import { easyRun } from '../families/easyRun';
import { engineAmrap } from '../families/engineAmrap';
import { ergIntervals } from '../families/ergIntervals';
import { fartlek } from '../families/fartlek';
import { fitnessTest } from '../families/fitnessTest';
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
import { strideRun } from '../families/strideRun';
import { taperErgs } from '../families/taperErgs';
import { taperRun } from '../families/taperRun';
import { tempoRun } from '../families/tempoRun';
import { transitions } from '../families/transitions';
import { wallBalls } from '../families/wallBalls';
import type { WeekTable } from './table';

// prettier-ignore
export const ADVANCED: WeekTable = {
  extraDay: 2,
  base: [
    [fartlek,        bodyBasics,   easyErgs,     easyCircuit,   easyRun,       baseRun],
    [fartlek,        bodyBasics,   easyErgs,     easyCircuit,   easyRun,       baseRun],
    [fartlek,        bodyBasics,   easyErgs,     easyCircuit,   easyRun,       baseRun],
    [fartlek,        bodyBasics,   recoveryRun,  easyCircuit,   strideRun,     cutbackRun],
    [progressionRun, singleLeg,    easyErgs,     kbCircuit,     easyRun,       baseRun],
    [progressionRun, singleLeg,    easyErgs,     kbCircuit,     easyRun,       baseRun],
    [progressionRun, singleLeg,    easyErgs,     kbCircuit,     easyRun,       baseRun],
    [progressionRun, singleLeg,    recoveryRun,  kbCircuit,     strideRun,     cutbackRun],
  ],
  opening: [
    [fiveKmTrial,    squatDay,     easyErgs,     fitnessTest,   easyRun,       longRun],
    [shortRepeats,   deadliftDay,  easyRun,      sledSkills,    runAndWork,    longRun],
    [cruise,         kbStrength,   easyRun,      sledPower,     engineAmrap,   longRun],
    [strideRun,      squatDay,     recoveryRun,  stationSkills, easyErgs,      cutbackRun],
  ],
  build: [
    [fiveKmTrial,    deadliftDay,  easyRun,      sledRun,       wallBalls,     longRun],
    [longRepeats,    squatDay,     easyRun,      frontHalf,     gripCarry,     longRun],
    [tempoRun,       kbPower,      easyRun,      chipper,       ergIntervals,  longRun],
    [shortRepeats,   kbStrength,   recoveryRun,  sledSkills,    strideRun,     cutbackRun],
  ],
  race: [
    [fiveKmTrial,    squatDay,     easyErgs,     fitnessTest,   easyRun,       longRun],
    [cruise,         deadliftDay,  easyRun,      simulation,    easyErgs,      longRun],
    [longRepeats,    sledPower,    wallBalls,    longRun,       easyErgs,      simulation],
    [strideRun,      kbStrength,   recoveryRun,  stationSkills, easyErgs,      cutbackRun],
    [racePace,       squatDay,     engineAmrap,  easyRun,       recoveryRun,   simulation],
    [easyErgs,       sledRun,      recoveryRun,  backHalf,      kbPower,       longRun],
    [fiveKmTrial,    keepStrength, recoveryRun,  transitions,   easyErgs,      cutbackRun],
    [taperRun,       sharpener,    taperErgs,    recoveryRun,   openers,       shakeOut],
  ],
};

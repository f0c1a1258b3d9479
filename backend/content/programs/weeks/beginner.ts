import { backHalf } from '../families/backHalf';
import { baseRun } from '../families/baseRun';
import { bodyBasics } from '../families/bodyBasics';
import { cruise } from '../families/cruise';
import { cutbackRun } from '../families/cutbackRun';
import { deadliftDay } from '../families/deadliftDay';
import { easyCircuit } from '../families/easyCircuit';
import { easyRun } from '../families/easyRun';
import { engineAmrap } from '../families/engineAmrap';
import { fartlek } from '../families/fartlek';
import { fiveKmTrial } from '../families/fiveKmTrial';
import { frontHalf } from '../families/frontHalf';
import { kbCircuit } from '../families/kbCircuit';
import { kbPower } from '../families/kbPower';
import { kbStrength } from '../families/kbStrength';
import { keepStrength } from '../families/keepStrength';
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
import { sledSkills } from '../families/sledSkills';
import { squatDay } from '../families/squatDay';
import { stationSkills } from '../families/stationSkills';
import { stationTest } from '../families/stationTest';
import { strideRun } from '../families/strideRun';
import { taperRun } from '../families/taperRun';
import { transitions } from '../families/transitions';
import { wallBalls } from '../families/wallBalls';
import type { WeekTable } from './table';

// prettier-ignore
export const BEGINNER: WeekTable = {
  extraDay: 2,
  base: [
    [fartlek,        bodyBasics,    easyCircuit, baseRun],
    [fartlek,        bodyBasics,    easyCircuit, baseRun],
    [fartlek,        bodyBasics,    easyCircuit, baseRun],
    [fartlek,        bodyBasics,    easyCircuit, cutbackRun],
    [progressionRun, singleLeg,     kbCircuit,   baseRun],
    [progressionRun, singleLeg,     kbCircuit,   baseRun],
    [progressionRun, singleLeg,     kbCircuit,   baseRun],
    [progressionRun, singleLeg,     kbCircuit,   cutbackRun],
  ],
  opening: [
    [fiveKmTrial,    kbStrength,    stationTest, longRun],
    [shortRepeats,   sledSkills,    kbPower,     longRun],
    [runAndWork,     squatDay,      easyRun,     longRun],
    [cruise,         stationSkills, strideRun,   cutbackRun],
  ],
  build: [
    [fiveKmTrial,    squatDay,      engineAmrap, longRun],
    [shortRepeats,   sledPower,     wallBalls,   longRun],
    [frontHalf,      deadliftDay,   easyRun,     longRun],
    [strideRun,      sledSkills,    kbPower,     cutbackRun],
  ],
  race: [
    [fiveKmTrial,    kbStrength,    stationTest, longRun],
    [kbPower,        simulation,    easyRun,     longRun],
    [cruise,         deadliftDay,   easyRun,     simulation],
    [stationSkills,  sledPower,     strideRun,   cutbackRun],
    [racePace,       strideRun,     recoveryRun, simulation],
    [kbStrength,     backHalf,      engineAmrap, longRun],
    [fiveKmTrial,    keepStrength,  transitions, cutbackRun],
    [taperRun,       sharpener,     openers,     shakeOut],
  ],
};

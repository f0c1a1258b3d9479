import { type StationId } from '../model/vocabulary';

export const RULEBOOK_URL = 'https://hyrox.com/rulebook/';

export interface StationGuide {
  technique: string;
  mistake: string;
  pacing: string;
  /** What a judge asks for. */
  standard: readonly string[];
  penalty: string;
}

/**
 * The standards are those of singles in `RACE_SEASON`. The rulebook itself was not opened. They follow
 * KungfuTutor's summary of the 26/27 rulebook, checked where they overlap against Rox Lyfe's list of
 * the 2024/25 changes, hyroxhk.com and rox-coach.com. Penalties change most, and older sources give
 * others. Technique and pacing are common coaching practice.
 */
export const STATION_GUIDES: Record<StationId, StationGuide> = {
  ski: {
    technique:
      'Start tall with your hands high. Fall onto the handles with bent elbows, fold at the hips, and finish beside your thighs. Your weight does the work.',
    mistake:
      'Pulling with the arms alone, or squatting on every stroke. One tires your grip before the sled pull, the other your legs before the push.',
    pacing:
      'It comes first and feels easy. Going flat out gains a few seconds and costs more on the sleds, so settle within ten strokes.',
    standard: [
      'Both feet stay on the platform.',
      'At the full distance, raise an arm and wait for the judge before you step off.',
    ],
    penalty: 'One warning, then 15 seconds for each fault.',
  },
  sled_push: {
    technique:
      'Get low, with your hips behind your shoulders and your arms locked or your forearms on the poles. Drive from the balls of your feet in short steps.',
    mistake:
      'Standing too tall, which presses the sled into the carpet, and stopping mid-length. Starting it again is the hardest part.',
    pacing:
      'March, never sprint. Rest at the turns, and take the first 200 m of the next run gently.',
    standard: [
      'Use the lane that the judge gives you.',
      'The whole sled crosses the line before each turn, and at the finish.',
    ],
    penalty: 'One warning, then 15 seconds for each fault. A missed length costs minutes.',
  },
  sled_pull: {
    technique:
      'Take up the slack, lean back on long arms and walk to the back of your box. Then step forward along the rope and grip again.',
    mistake:
      'Hauling with the arms alone, and letting rope pile up under your feet. Drop it to one side.',
    pacing:
      'Keep one rhythm and save your grip for the carry. The walk to the other end is your rest.',
    standard: [
      'Stay on your feet: no sitting or kneeling.',
      'While you hold the rope, keep off the front and back lines of your box.',
      'The whole sled crosses the line on every length.',
    ],
    penalty: 'One warning, then 15 seconds for each fault. A missed length costs minutes.',
  },
  burpee_broad_jump: {
    technique:
      'Drop straight from each landing. Step or jump your feet up behind your hands, stay low and swing into the next jump.',
    mistake: 'Jumping as far as you can at the start, then standing still to recover.',
    pacing:
      'Choose a jump that you can repeat to the end. Stepping up is allowed, and keeps your pulse lower.',
    standard: [
      'Your chest touches the floor on every rep.',
      'Your hands go down within 30 cm of your toes, and your feet come up no further than your fingertips.',
      'Take off and land with your feet level, and take no steps between reps.',
    ],
    penalty: 'Faults are penalised: ask at the race briefing by how much.',
  },
  row: {
    technique:
      'Push with your legs while your arms stay long, open your hips, then finish at the lower ribs. Come forward more slowly than you drove.',
    mistake:
      'Bending the arms early and rushing up the slide: many strokes, and little distance from each.',
    pacing:
      'Use it to get your breath back after the burpees. Row long strokes, and ease the last few so that you can run at once.',
    standard: [
      'You may change the damper and the footplates.',
      'Stay seated until the judge confirms the full distance.',
    ],
    penalty: 'Getting off early leaves the station unfinished.',
  },
  farmers_carry: {
    technique:
      'Grip the middle of each handle, stand tall and take short, quick steps so that the bells hang still.',
    mistake:
      'Holding on until your grip fails. A planned set-down takes a few breaths, and a forced one far longer.',
    pacing:
      'The faster you walk, the less time you hold the weight. Decide your set-downs before you pick up.',
    standard: [
      'Carry both bells, with straight arms at your sides.',
      'You may set them down to rest, but not ahead of where you stopped.',
      'Return them to their own box, handles up.',
    ],
    penalty:
      '30 seconds for bells put back wrongly. With the wrong weight, you do the station again.',
  },
  sandbag_lunge: {
    technique:
      'Settle the bag across both shoulders. Step long enough to keep the front heel down, touch the back knee lightly and rise through the front leg.',
    mistake:
      'Cutting the rep short as you tire: a knee that hovers, or hips that never straighten.',
    pacing: 'Keep one steady beat. To rest, stand with your feet together and the bag on.',
    standard: [
      'The back knee touches the floor, and the legs take turns.',
      'Stand fully after each lunge, with no extra steps between.',
      'The bag stays on your shoulders until your front foot is past the finish line.',
    ],
    penalty: '15 seconds each time the bag comes off, and 30 if it is put back wrongly.',
  },
  wall_ball: {
    technique:
      'Hold the ball under your chin with your elbows in. Let your legs throw it, and ride the catch down into the next squat.',
    mistake:
      'Opening with one huge set, then squatting too high or throwing too low. A no-rep tires you as much as a good one.',
    pacing:
      'Break before you have to, into sets that you chose beforehand, and count your breaths in each rest.',
    standard: [
      'Start each set standing tall with the ball.',
      'Your hips go below your knees.',
      'The ball hits your own target. If it drops, let it settle and start from standing.',
    ],
    penalty: 'Each fault is a no-rep: it does not count.',
  },
};

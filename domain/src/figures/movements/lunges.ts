import { box, wall } from '../apparatus';
import {
  BAG_ON_BACK,
  BALL_AT_CHEST,
  BAR_ON_BACK,
  BELL_AT_CHEST,
  BELLS_AT_SIDES,
  DUMBBELL_AT_CHEST,
  dumbbells,
  uprightBell,
} from '../loads';
import {
  alternating,
  cycle,
  fromFront,
  holding,
  type Movement,
  outAndBack,
  paused,
  picturedAt,
  sideToSide,
  slowlyDown,
  stepping,
  using,
} from '../movement';
import {
  aim,
  foot,
  hand,
  lasting,
  type Limb,
  type Limbs,
  mirrored,
  type Pose,
  pose,
  shifted,
  swapped,
  through,
  toes,
} from '../pose';
import { astride, CLASPED, DOWN, GUARD, KNEE_UP, ON_HIPS, RUNNING_ARMS, stand } from './stances';

const SPLIT: Limbs = [foot(0), toes(-51)];
const lunge = (arms: Limbs = ON_HIPS): Pose => pose([-21, 25], 4, arms, SPLIT);
const SPLIT_TOP = pose([-20, 43], 2, ON_HIPS, SPLIT);

const REVERSE = alternating(0.9, stand(ON_HIPS), lunge());
const SPLIT_SQUAT = cycle(1, SPLIT_TOP, lunge());

const WALKING = picturedAt(
  2,
  stepping(
    0.55,
    51,
    pose([0, 48], 0, ON_HIPS, [foot(-2, 5, 25), foot(0)]),
    through(pose([24, 42], 2, ON_HIPS, [foot(51, 0, -10), toes(0, 35)])),
    lasting(1.5, shifted(lunge(), 51)),
  ),
);

const sideLunge = (arms: Limbs): Movement =>
  sideToSide(0.9, astride(5, arms), pose([39, 28], 6, arms, [foot(46), foot(5)]));

const rearFootUp = (rear: Limb): Movement =>
  cycle(
    1.1,
    pose([-12, 46], 6, ON_HIPS, [foot(0), rear]),
    pose([-19, 26], 14, ON_HIPS, [foot(0), rear]),
  );

const STEP_READY = pose([2, 47], 12, DOWN, [foot(28, 24), foot(0)]);
const STEP_KNEE = through(pose([0, 48], 4, DOWN, [foot(10, 27), foot(0)]));
const STEP_RISE = through(pose([20, 64], 14, DOWN, [foot(28, 24), foot(4, 24, 30)]));
const ON_BOX = pose([28, 72], 0, DOWN, foot(28, 24));

/** From the front, from beside the box to the top of it. */
const CLIMB = [
  pose([-34, 48], 0, aim(10), [foot(-28), foot(40)]),
  through(pose([-35, 48], 0, aim(15), [foot(-24, 27), foot(40)])),
  pose([-24, 47], 8, aim(15), [foot(6, 24), foot(40)]),
  through(pose([-6, 68], 6, aim(15), [foot(6, 24), foot(26, 26)])),
] as const;

export const LUNGES: Record<string, Movement> = {
  reverse_lunge: REVERSE,
  paused_reverse_lunge: paused(REVERSE),
  kb_goblet_lunge: holding(REVERSE, BELL_AT_CHEST),
  db_goblet_lunge: holding(REVERSE, DUMBBELL_AT_CHEST),
  db_lunge: holding(REVERSE, { ...BELLS_AT_SIDES, piece: dumbbells }),
  barbell_lunge: holding(REVERSE, BAR_ON_BACK),
  ball_lunge: holding(REVERSE, BALL_AT_CHEST),
  sandbag_reverse_lunge: holding(REVERSE, BAG_ON_BACK),
  walking_lunge: WALKING,
  kb_walking_lunge: holding(WALKING, BELL_AT_CHEST),
  sandbag_lunge: holding(WALKING, BAG_ON_BACK),
  split_squat: SPLIT_SQUAT,
  kb_split_squat: holding(SPLIT_SQUAT, BELL_AT_CHEST),
  db_split_squat: holding(SPLIT_SQUAT, DUMBBELL_AT_CHEST),
  one_and_half_split_squat: cycle(
    0.75,
    SPLIT_TOP,
    lunge(),
    { ...SPLIT_TOP, hip: [-21, 35] },
    lunge(),
  ),
  bulgarian_split_squat: using(rearFootUp(foot(-64, 24, 165)), box(-72, -44)),
  wall_split_squat: using(slowlyDown(rearFootUp(foot(-58, 18, 95))), wall(-54)),
  lunge_knee_drive: cycle(
    0.8,
    swapped(lunge(RUNNING_ARMS)),
    pose([0, 48], 0, RUNNING_ARMS, [KNEE_UP, foot(0)]),
  ),
  jumping_lunge: picturedAt(
    0,
    alternating(
      0.4,
      lunge(RUNNING_ARMS),
      through(pose([-21, 64], 2, GUARD, [foot(-14, 16, 35), foot(-34, 16, 50)])),
    ),
  ),
  lateral_lunge: sideLunge(CLASPED),
  kb_lateral_lunge: using(sideLunge(CLASPED), uprightBell),
  cossack_squat: sideToSide(
    0.9,
    through(pose([0, 40], 0, CLASPED, foot(30))),
    pose([19, 16], 4, CLASPED, [foot(30), foot(30, 0, -70)]),
  ),
  lunge_rotation: cycle(
    1.2,
    pose([-24, 25], 74, [hand(6), hand(6)], [foot(0), toes(-70)]),
    pose([-24, 25], 72, [aim(168), hand(6)], [foot(0), toes(-70)]),
  ),
  box_step_up: picturedAt(
    2,
    using(outAndBack(0.4, stand(), STEP_KNEE, STEP_READY, STEP_RISE, ON_BOX), box(20, 50)),
  ),
  box_step_over: picturedAt(
    2,
    using(
      fromFront(
        outAndBack(
          0.4,
          ...CLIMB,
          pose([0, 72], 0, aim(10), foot(6, 24)),
          ...CLIMB.map(mirrored).reverse(),
        ),
      ),
      box(-16, 16),
    ),
  ),
};

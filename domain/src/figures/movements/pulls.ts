import { bandBetweenHands, bandFromFeet, box, pullUpBar, pullUpBarEnd, wall } from '../apparatus';
import { bag, barbell, bell, bells, dumbbell, dumbbells } from '../loads';
import {
  alternating,
  cycle,
  fromFront,
  type Movement,
  paused,
  picturedAt,
  slowlyDown,
  using,
} from '../movement';
import { aim, foot, hand, heel, type Limb, type Limbs, type Pose, pose, rounded } from '../pose';
import { astride, DOWN, fromAbove, hinge, KNEES_BENT, lift, plank, supine } from './stances';

const WIDE_GRIP = hand(17, 126);
const hanging = (hipY: number): Pose => pose([0, hipY], 0, WIDE_GRIP, aim(1, -2));
const hangingSideOn = (hip: Pose['hip'], lean: number, legs: Limbs): Pose =>
  pose(hip, lean, hand(0, 126), legs);
const fromBar = (movement: Movement): Movement => using(fromFront(movement), pullUpBar);

const ROWED = aim(-105, 5);
const BENT_ROW = cycle(0.8, hinge(DOWN), hinge(ROWED));
const leaningOnBox = (arm: Limb): Pose =>
  pose([-14, 44], 72, [arm, hand(34, 26)], [foot(-22), foot(4)]);
const ONE_ARM_ROW = using(cycle(0.8, leaningOnBox(DOWN), leaningOnBox(ROWED)), box(28, 54, 26));
const ON_DUMBBELL = hand(22, 3);

const ON_DOOR_FRAME = hand(12, 72);
const doorwayRow = (arms: Limbs): Movement =>
  using(
    cycle(1, pose([-10, 45.5], -18, arms, foot(4)), pose([0, 47.5], -4, arms, foot(4))),
    wall(13),
  );

const prone = (lean: number, arms: Limbs, legs: Limbs = aim(-88)): Pose =>
  rounded(pose([0, 2.5], lean, arms, legs), (lean - 90) / 8);
const PRONE_PULL = fromAbove(cycle(1, astride(6, aim(162, 172)), astride(6, aim(28, 150))));

const onElbows = (hip: Pose['hip'], lean: number, legs: Limb): Pose =>
  pose(hip, lean, aim(35, 175), legs);
const ELBOWS_DOWN = aim(84, 178);

export const PULLS: Record<string, Movement> = {
  pull_up: fromBar(cycle(1.1, hanging(63), hanging(92))),
  negative_pull_up: picturedAt(0, fromBar(slowlyDown(cycle(1, hanging(92), hanging(63))))),
  scapular_pull: using(
    cycle(
      0.8,
      hangingSideOn([0, 62], 0, aim(0, -20)),
      rounded(hangingSideOn([9, 64], -22, aim(4, -20)), -2),
    ),
    pullUpBarEnd,
  ),
  dead_hang: fromBar(cycle(2, hanging(63), { ...hanging(63), hip: [1, 63] })),
  chin_up: using(
    cycle(1.1, hangingSideOn([0, 62], 0, aim(3, -25)), hangingSideOn([-5, 93], -8, aim(15, -25))),
    pullUpBarEnd,
  ),
  hanging_knee_raise: using(
    cycle(1, hangingSideOn([0, 62], 0, DOWN), hangingSideOn([5, 63], -14, aim(115, 5))),
    pullUpBarEnd,
  ),
  barbell_row: using(BENT_ROW, barbell),
  kb_two_hand_row: using(BENT_ROW, bell),
  sandbag_row: using(BENT_ROW, bag),
  kb_row: using(ONE_ARM_ROW, bell),
  db_row: using(ONE_ARM_ROW, dumbbell),
  kb_gorilla_row: using(alternating(0.6, lift(aim(4)), lift([ROWED, aim(4)])), bells),
  db_renegade_row: using(
    alternating(0.6, plank(21.5, ON_DUMBBELL), plank(21.5, [ROWED, ON_DUMBBELL])),
    dumbbells,
  ),
  kb_pullover: using(
    cycle(1.3, supine(aim(178), KNEES_BENT), supine(aim(245, 255), KNEES_BENT)),
    bell,
  ),
  band_row: using(
    cycle(0.9, pose([0, 2.5], 6, aim(68), heel(48)), pose([0, 2.5], -4, aim(-40, 80), heel(48))),
    bandFromFeet,
  ),
  band_pull_apart: using(
    fromFront(cycle(0.9, astride(7, aim(25, -165)), astride(7, aim(88)))),
    bandBetweenHands,
  ),
  doorway_row: doorwayRow(ON_DOOR_FRAME),
  one_arm_doorway_row: doorwayRow([ON_DOOR_FRAME, DOWN]),
  prone_pull: PRONE_PULL,
  paused_prone_pull: paused(PRONE_PULL),
  prone_y_raise: cycle(1, prone(88, aim(88)), prone(82, aim(124))),
  prone_angel: fromAbove(cycle(1.4, astride(6, aim(15)), astride(6, aim(160)))),
  back_extension: cycle(1.1, prone(89, aim(89), aim(-98)), prone(68, aim(112), aim(-112))),
  elbow_bridge: cycle(
    0.9,
    supine(ELBOWS_DOWN, KNEES_BENT),
    pose([0, 2.5], -68, aim(37, 170), KNEES_BENT),
  ),
  long_elbow_bridge: paused(
    cycle(0.9, supine(ELBOWS_DOWN, heel(48.5)), onElbows([0.5, 8.7], -79.5, heel(48.5))),
  ),
  hip_pull_through: cycle(
    1.2,
    pose([2, 21], -64, hand(-26), heel(45)),
    rounded(pose([-3, 6], -28, hand(-26), heel(45)), 2),
  ),
};

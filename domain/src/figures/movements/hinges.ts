import { bandFromFeet, box } from '../apparatus';
import {
  AT_CHEST,
  bag,
  barbell,
  barbellOnHips,
  bell,
  bellOnHips,
  bells,
  dumbbell,
  dumbbellOnHips,
  dumbbells,
  IN_RACK,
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
  using,
} from '../movement';
import {
  aim,
  carry,
  foot,
  hand,
  heel,
  lasting,
  type Limb,
  type Limbs,
  type Pose,
  pose,
  through,
} from '../pose';
import {
  AHEAD,
  ARMS_ON_FLOOR,
  astride,
  dip,
  DOWN,
  hinge,
  KNEES_BENT,
  lift,
  OVERHEAD,
  stand,
  supine,
  tiptoe,
} from './stances';

const AT_THIGHS = aim(12);
const DEADLIFT = picturedAt(0, cycle(1.1, lift(), stand(AT_THIGHS)));
const SUITCASE_DEADLIFT = picturedAt(
  0,
  cycle(1.1, lift([aim(-14), aim(10)]), stand([aim(-10), aim(16)])),
);
const ROMANIAN = cycle(1.2, stand(AT_THIGHS), hinge(aim(-6)));
const GOOD_MORNING = cycle(1.2, stand(carry(15, 170)), hinge(carry(15, 170)));

/** The free arm of a one-handed lift. */
const FREE = aim(-35, -25);
const backswing = (far: Limb): Pose => pose([-16, 39], 66, [aim(-42), far], foot(0));
const SWUNG_BACK = backswing(aim(-100));
const HIPS_THROUGH = through(pose([-2, 48], 6, [aim(35, 55), FREE], foot(0)));
const RACKED = stand([IN_RACK, FREE]);
const LOCKED_OUT = stand([OVERHEAD, FREE]);

const oneLegHinge = (upright: Limbs, tipped: Limbs): Movement =>
  cycle(
    1.4,
    pose([0, 48], 0, upright, [foot(0), aim(-18, -48)]),
    pose([-6, 46.5], 82, tipped, [foot(0), aim(-86)]),
  );

const elbowsOut = (height: number): Limb => ({ ...hand(5, height), fold: 1 });

const bridged = (arms: Limbs, legs: Limbs): Pose => pose([-5.4, 19.7], -125, arms, legs);
const BRIDGE = cycle(1, supine(ARMS_ON_FLOOR, KNEES_BENT), bridged(ARMS_ON_FLOOR, KNEES_BENT));
const HANDS_TO_HIPS = carry(5, 45);
const lowBridge = (legs: Limbs): Pose => pose([-1.8, 12.8], -110, ARMS_ON_FLOOR, legs);

export const HINGES: Record<string, Movement> = {
  deadlift: using(DEADLIFT, barbell),
  kb_deadlift: using(DEADLIFT, bell),
  kb_double_deadlift: using(SUITCASE_DEADLIFT, bells),
  db_deadlift: using(SUITCASE_DEADLIFT, dumbbells),
  sandbag_deadlift: using(DEADLIFT, bag),
  romanian_deadlift: using(ROMANIAN, barbell),
  kb_romanian_deadlift: using(ROMANIAN, bell),
  db_romanian_deadlift: using(ROMANIAN, dumbbells),
  good_morning: GOOD_MORNING,
  band_good_morning: using(GOOD_MORNING, bandFromFeet),
  single_leg_deadlift: oneLegHinge(DOWN, DOWN),
  kb_single_leg_deadlift: using(oneLegHinge(AT_THIGHS, DOWN), bell),
  db_single_leg_deadlift: using(oneLegHinge(AT_THIGHS, DOWN), dumbbell),
  paused_single_leg_deadlift: paused(oneLegHinge(OVERHEAD, aim(98))),
  kb_swing: using(
    outAndBack(
      0.35,
      backswing(aim(-42)),
      through(pose([-4, 47], 16, aim(15), foot(0))),
      stand(AHEAD),
    ),
    bell,
  ),
  kb_one_arm_swing: using(
    outAndBack(
      0.35,
      SWUNG_BACK,
      through(pose([-4, 47], 16, [aim(15), FREE], foot(0))),
      stand([AHEAD, FREE]),
    ),
    bell,
  ),
  kb_clean: using(outAndBack(0.45, SWUNG_BACK, HIPS_THROUGH, RACKED), bell),
  kb_clean_press: using(outAndBack(0.5, SWUNG_BACK, HIPS_THROUGH, RACKED, LOCKED_OUT), bell),
  kb_snatch: using(
    outAndBack(0.35, SWUNG_BACK, HIPS_THROUGH, through(stand([aim(100, 115), FREE])), LOCKED_OUT),
    bell,
  ),
  kb_goblet_clean: using(
    outAndBack(0.45, lift(), through(stand(aim(-15, 55))), stand(AT_CHEST)),
    uprightBell,
  ),
  kb_high_pull: using(
    fromFront(cycle(0.7, pose([0, 27], 0, elbowsOut(24), foot(18)), astride(18, elbowsOut(70)))),
    uprightBell,
  ),
  db_snatch: using(
    outAndBack(
      0.5,
      pose([-18, 25], 58, [DOWN, aim(-80)], foot(0)),
      through(tiptoe([aim(-70, 50), FREE])),
      LOCKED_OUT,
    ),
    dumbbell,
  ),
  sandbag_clean: using(
    outAndBack(0.5, lift(), through(tiptoe(aim(-10, 45))), dip(aim(45, 150))),
    bag,
  ),
  hang_power_clean: using(
    cycle(
      0.45,
      pose([-11, 43], 42, aim(-8), foot(0)),
      through(tiptoe(aim(-35, 45))),
      dip(aim(65, 225)),
      lasting(1.5, stand(aim(65, 225))),
      stand(AT_THIGHS),
    ),
    barbell,
  ),
  glute_bridge: BRIDGE,
  paused_bridge: paused(BRIDGE),
  kb_bridge: holding(BRIDGE, { arms: carry(25, 50), piece: bellOnHips }),
  db_bridge: holding(BRIDGE, { arms: HANDS_TO_HIPS, piece: dumbbellOnHips }),
  barbell_bridge: holding(BRIDGE, { arms: HANDS_TO_HIPS, piece: barbellOnHips }),
  single_leg_bridge: cycle(
    1,
    supine(ARMS_ON_FLOOR, [aim(195, 90), KNEES_BENT]),
    bridged(ARMS_ON_FLOOR, [aim(205, 105), KNEES_BENT]),
  ),
  bridge_march: alternating(
    0.7,
    bridged(ARMS_ON_FLOOR, KNEES_BENT),
    bridged(ARMS_ON_FLOOR, [aim(185, 95), KNEES_BENT]),
  ),
  hamstring_bridge: paused(
    cycle(1, supine(ARMS_ON_FLOOR, [aim(165), heel(43)]), lowBridge([aim(170), heel(43)])),
  ),
  hamstring_walkout: picturedAt(
    1,
    outAndBack(
      0.5,
      bridged(ARMS_ON_FLOOR, heel(24)),
      pose([-4, 17.5], -120, ARMS_ON_FLOOR, [heel(35), heel(24)]),
      lowBridge([heel(35), heel(44)]),
      lowBridge(heel(44)),
    ),
  ),
  box_hip_thrust: using(
    cycle(
      1,
      pose([-5, 7], -49, aim(60, 100), [foot(26), aim(150, 70)]),
      pose([1, 26], -90, aim(90, 120), [foot(26), aim(175, 90)]),
    ),
    box(-56, -28),
  ),
};

import { bandFrom } from '../apparatus';
import { ball, bell, hangingBell, upturnedBell } from '../loads';
import {
  alternating,
  cycle,
  fromFront,
  type Movement,
  nonstop,
  outAndBack,
  picturedAt,
  sideToSide,
  stepping,
  using,
} from '../movement';
import {
  aim,
  carry,
  foot,
  hand,
  heel,
  kneeAt,
  type Limb,
  type Limbs,
  type Pose,
  pose,
  rounded,
  through,
  toes,
  withArms,
} from '../pose';
import {
  ARMS_ON_FLOOR,
  astride,
  fromAbove,
  HIGH_PLANK,
  KNEES_BENT,
  plank,
  PLANK_FEET,
  PLANK_HANDS,
  supine,
} from './stances';

const FOREARM_PLANK = plank(7, hand(44));
/** A hold only breathes. */
const held = (still: Pose): Movement => cycle(1.8, still, rounded(still, still.round + 0.8));

const sidePlank = (topLeg: Limb): Movement =>
  fromFront(held(pose([-2, 16.7], 74, [hand(46), aim(180)], [foot(-48), topLeg])));

const climber = (knee: Limb): Pose => pose([-5, 29], 81, PLANK_HANDS, [knee, PLANK_FEET]);

const TABLE_TOP = aim(180, 90);
const ARMS_UP = aim(180);
const hollow = (hipLean: number, legDeg: number): Pose =>
  rounded(pose([0, 3], hipLean, aim(180 - hipLean), aim(legDeg)), 2.5);
const BEHIND_HEAD = carry(125, 275);

const allFours = (arms: Limbs, legs: Limbs): Pose => pose([-14, 24], 71, arms, legs);
const KNEELING = kneeAt(-14);

const GET_UP_FOOT = foot(24);

export const TRUNK: Record<string, Movement> = {
  plank: held(FOREARM_PLANK),
  side_plank: sidePlank(aim(77)),
  star_side_plank: sidePlank(aim(112)),
  shoulder_tap: alternating(0.45, HIGH_PLANK, withArms(HIGH_PLANK, [aim(-10, 150), PLANK_HANDS])),
  plank_jack: fromAbove(
    cycle(0.35, pose([0, 48], 0, aim(50, 175), aim(1)), pose([0, 48], 0, aim(50, 175), aim(28))),
  ),
  plank_walkout: outAndBack(
    0.5,
    HIGH_PLANK,
    plank(17, [hand(36), PLANK_HANDS]),
    plank(12, [hand(36), hand(50)]),
    plank(8, [hand(56), hand(50)]),
  ),
  kb_plank_drag: using(
    cycle(0.9, plank(19.5, [hand(6, 11), PLANK_HANDS]), plank(19.5, [hand(40, 11), PLANK_HANDS])),
    hangingBell,
  ),
  mountain_climber: alternating(0.3, climber(foot(-20, 7, 70))),
  cross_climber: alternating(0.36, climber(foot(-14, 10, 70))),
  bear_crawl: stepping(0.55, 14, pose([-12, 31], 85, [hand(26), hand(12)], [toes(-40), toes(-26)])),
  kick_through: cycle(
    0.7,
    pose([-12, 30], 84, hand(18), toes(-32)),
    pose([-4, 12], 42, [aim(-110, 20), hand(18)], [foot(44, 12, -60), foot(4)]),
  ),
  bird_dog: alternating(
    0.9,
    allFours(hand(15), KNEELING),
    allFours([aim(98), hand(15)], [KNEELING, aim(-96)]),
  ),
  cat_cow: cycle(
    1.6,
    rounded(allFours(hand(15), KNEELING), 8),
    rounded(allFours(hand(15), KNEELING), -6),
  ),
  dead_bug: alternating(
    0.9,
    supine(ARMS_UP, TABLE_TOP),
    supine([aim(258), ARMS_UP], [TABLE_TOP, aim(100)]),
  ),
  heel_tap: alternating(
    0.7,
    supine(ARMS_ON_FLOOR, TABLE_TOP),
    supine(ARMS_ON_FLOOR, [aim(130, 42), TABLE_TOP]),
  ),
  hollow_hold: held(hollow(-74, 106)),
  hollow_rock: cycle(0.6, hollow(-84, 120), hollow(-58, 97)),
  flutter_kick: alternating(0.25, supine(ARMS_ON_FLOOR, [aim(118), aim(98)])),
  sit_up: cycle(
    1,
    supine(carry(15, 165), KNEES_BENT),
    rounded(pose([0, 2.5], -4, carry(35, 175), KNEES_BENT), 3),
  ),
  v_up: cycle(0.8, supine(aim(268), aim(89)), pose([0, 2.5], -36, aim(122), aim(146))),
  bicycle_crunch: alternating(
    0.6,
    rounded(pose([0, 2.5], -62, BEHIND_HEAD, [aim(190, 85), aim(106)]), 2.5),
  ),
  reverse_crunch: cycle(
    0.9,
    supine(ARMS_ON_FLOOR, aim(170, 75)),
    rounded(pose([-3, 15], -114, ARMS_ON_FLOOR, aim(235, 130)), 2),
  ),
  ball_twist: using(
    sideToSide(
      0.4,
      through(pose([0, 4], 0, [hand(5, 22), hand(5, 22)], aim(155, -10))),
      pose([0, 4], 12, [hand(27, 10), hand(-20, 13)], aim(155, -10)),
    ),
    ball,
  ),
  // The press is towards the viewer, since a side view would hide where the band is fixed.
  band_pallof_press: using(
    fromFront(cycle(1, astride(12, aim(32, -112)), astride(12, aim(-6, -158)))),
    bandFrom([56, 72]),
  ),
  kb_halo: using(
    nonstop(
      sideToSide(
        0.6,
        astride(9, aim(10, -130)),
        astride(9, [aim(75, 185), aim(-165, -95)]),
        astride(9, aim(150, 250)),
      ),
    ),
    upturnedBell,
  ),
  kb_around_body: using(
    fromFront(
      outAndBack(
        0.5,
        astride(9, [aim(38), aim(20)]),
        through(astride(9, aim(-12))),
        astride(9, [aim(-38), aim(5, 30)]),
      ),
    ),
    hangingBell,
  ),
  kb_get_up: picturedAt(
    3,
    using(
      outAndBack(
        1,
        supine([ARMS_UP, ARMS_ON_FLOOR], [GET_UP_FOOT, heel(47)]),
        pose([0, 2.5], -30, [ARMS_UP, hand(-26)], [GET_UP_FOOT, heel(47)]),
        pose([0, 22], -62, [ARMS_UP, hand(-26)], [GET_UP_FOOT, foot(8, 8, 30)]),
        pose([2, 25], 0, [ARMS_UP, aim(-15)], [GET_UP_FOOT, toes(-27)]),
        pose([24, 48], 0, [ARMS_UP, aim(-15)], GET_UP_FOOT),
      ),
      bell,
    ),
  ),
};

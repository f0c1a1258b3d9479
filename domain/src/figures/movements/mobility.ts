import { wall } from '../apparatus';
import { rectangle } from '../marks';
import {
  cycle,
  fromFront,
  type Movement,
  nonstop,
  outAndBack,
  picturedAt,
  sideToSide,
  using,
} from '../movement';
import {
  aim,
  foot,
  hand,
  kneeAt,
  type Limb,
  type Limbs,
  type Pose,
  pose,
  rounded,
  through,
  toes,
} from '../pose';
import { AKIMBO, astride, fromAbove, KNEES_BENT, ON_HIPS, stand, supine } from './stances';

/** Eases into a stretch and out again. */
const easing = (from: Pose, to: Pose): Movement => cycle(2, from, to);

const legSwing = (leg: Limb): Pose => pose([0, 48], 0, [ON_HIPS, aim(70, 100)], [leg, foot(0)]);
const atWall = (hip: Pose['hip'], lean: number, legs: Limbs): Pose =>
  pose(hip, lean, hand(36, 72), legs);
const sideLying = (topLeg: Limb): Pose =>
  pose([0, 6], 80, [aim(90), aim(100, 45)], [aim(-87), topLeg]);
const KNEES_ASIDE: Limbs = [aim(80, -5), aim(-72, 8)];
const INCHWORM_FEET = toes(-40, 30);

export const MOBILITY: Record<string, Movement> = {
  leg_swing: outAndBack(
    0.3,
    legSwing(aim(-38, -48)),
    through(legSwing(foot(2, 4, 10))),
    legSwing(aim(72)),
  ),
  arm_circle: picturedAt(
    0,
    nonstop(cycle(0.4, stand(aim(90)), stand(aim(180)), stand(aim(-90)), stand(aim(0)))),
  ),
  hip_opener: sideToSide(
    0.55,
    astride(6, AKIMBO),
    through(pose([-2, 48], 0, AKIMBO, [aim(50, -35), foot(6)])),
    pose([-3, 48], -3, AKIMBO, [aim(98, 0), foot(6)]),
  ),
  inchworm: picturedAt(
    2,
    outAndBack(
      0.6,
      pose([-40, 48], 0, aim(0), foot(-40)),
      rounded(pose([-42, 47], 125, hand(-12), foot(-40)), 2),
      pose([-24, 48], 122, [hand(14), hand(-12)], INCHWORM_FEET),
      pose([-4, 38], 100, [hand(14), hand(38)], toes(-40, 55)),
      pose([11, 24], 70.5, hand(38), toes(-40, 75)),
    ),
  ),
  ankle_rock: using(
    cycle(
      0.9,
      atWall([-4, 44], 6, [foot(14), foot(-16)]),
      atWall([8, 37], 4, [foot(14), toes(-16, 25)]),
    ),
    wall(39),
  ),
  calf_stretch: using(
    easing(
      atWall([-8, 42], 22, [foot(-32), foot(10)]),
      atWall([-2, 38], 28, [foot(-32), foot(10)]),
    ),
    wall(39),
  ),
  lat_stretch: using(
    easing(
      pose([-20, 47], 62, hand(36, 66), foot(-14)),
      rounded(pose([-24, 47], 84, hand(36, 66), foot(-14)), -2),
    ),
    wall(39),
  ),
  chest_stretch: using(
    fromFront(
      easing(
        pose([2, 48], 0, [aim(88, 180), aim(8)], foot(8)),
        pose([2, 48], -4, [aim(100, 172), aim(20)], foot(8)),
      ),
    ),
    wall(30),
  ),
  wall_slide: using(
    fromFront(cycle(1.3, astride(7, aim(55, 170)), astride(7, aim(150, 168)))),
    () => [rectangle('block', [-38, -4], [38, 116])],
  ),
  quad_stretch: easing(
    pose([0, 48], 2, [aim(-22), aim(70)], [aim(0, -150), foot(0)]),
    pose([0, 48], 4, [aim(-26), aim(75)], [aim(-12, -168), foot(0)]),
  ),
  hip_flexor_stretch: easing(
    pose([-1, 24], 0, ON_HIPS, [kneeAt(-2), foot(28)]),
    pose([8, 22], -6, ON_HIPS, [kneeAt(-2), foot(28)]),
  ),
  hamstring_stretch: easing(
    supine(hand(-1, 20), [aim(180, 125), aim(88)]),
    supine(hand(-3, 20), [aim(186, 184), aim(88)]),
  ),
  glute_stretch: easing(
    supine(hand(-2, 16), [aim(132, 256), aim(196, 100)]),
    supine(hand(-8, 15), [aim(150, 268), aim(215, 110)]),
  ),
  childs_pose: easing(
    rounded(pose([-19, 15], 98, hand(42), kneeAt(0)), 4),
    rounded(pose([-21, 12], 98, hand(42), kneeAt(0)), 4),
  ),
  slow_breathing: easing(
    supine(aim(85, 150), KNEES_BENT),
    rounded(supine(aim(88, 160), KNEES_BENT), -2),
  ),
  side_leg_raise: fromFront(cycle(0.9, sideLying(aim(84)), sideLying(aim(125)))),
  supine_twist: fromAbove(
    easing(
      pose([0, 48], 0, aim(88), [aim(60, -15), aim(-52, 18)]),
      pose([0, 48], 0, aim(88), KNEES_ASIDE),
    ),
  ),
  open_book: fromAbove(
    outAndBack(
      1,
      pose([0, 48], 0, [aim(90), aim(-82)], KNEES_ASIDE),
      through(pose([0, 48], 0, [aim(90), aim(180)], KNEES_ASIDE)),
      pose([0, 48], 0, aim(90), KNEES_ASIDE),
    ),
  ),
};

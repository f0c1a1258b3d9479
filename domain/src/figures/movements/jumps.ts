import { bandRoundKnees, box, floorLine } from '../apparatus';
import {
  alternating,
  cycle,
  fromFront,
  type Movement,
  outAndBack,
  picturedAt,
  sideToSide,
  using,
} from '../movement';
import { aim, foot, hand, lasting, type Limbs, type Pose, pose, through, toes } from '../pose';
import {
  AHEAD,
  AKIMBO,
  astride,
  CHEST_DOWN,
  CLASPED,
  DOWN,
  GUARD,
  HIGH_PLANK,
  OVERHEAD,
  PLANK_FEET,
  PLANK_HANDS,
  RUNNING_ARMS,
  stand,
} from './stances';

const LOADED = pose([-14, 30], 48, aim(-60), foot(0));
const landing = (x: number, y = 0): Pose => pose([x - 14, y + 29], 36, aim(70), foot(x, y));
const airborne = (height: number, arms: Limbs): Pose =>
  pose([0, 54 + height], 0, arms, foot(-3, height, 50));

const CROUCH = pose([-15, 24], 74, PLANK_HANDS, toes(0, 15));
const FEET_FLYING = through(pose([-6, 40], 104, PLANK_HANDS, foot(-34, 12, 70)));
const ONE_FOOT_BACK = pose([-8, 28], 80, PLANK_HANDS, [PLANK_FEET, toes(0, 30)]);

const LEAP: Pose[] = [
  lasting(0.6, LOADED),
  lasting(0.5, through(pose([20, 48], 34, aim(110), toes(0, 60)))),
  lasting(0.7, through(pose([46, 58], 22, aim(120), foot(46, 22, 20)))),
  landing(80),
];

const JACK_OUT = aim(155, 172);
const SKATER_ARMS: Limbs = [aim(80), aim(-30, -70)];
const lowAt = (x: number, right: number, left: number, arms: Limbs): Pose =>
  pose([x, 46.5], 0, arms, [foot(right), foot(-left)]);

const sideSteps = (arms: Limbs): Movement =>
  fromFront(
    outAndBack(0.4, lowAt(-14, -7, -21, arms), lowAt(0, 21, -21, arms), lowAt(14, 21, 7, arms)),
  );

export const JUMPS: Record<string, Movement> = {
  burpee: picturedAt(
    2,
    cycle(
      0.36,
      stand(),
      CROUCH,
      FEET_FLYING,
      CHEST_DOWN,
      through(HIGH_PLANK),
      CROUCH,
      airborne(12, OVERHEAD),
    ),
  ),
  sprawl: picturedAt(2, outAndBack(0.36, stand(), CROUCH, FEET_FLYING, HIGH_PLANK)),
  step_back_burpee: picturedAt(2, outAndBack(0.55, stand(), CROUCH, ONE_FOOT_BACK, HIGH_PLANK)),
  burpee_long_step: picturedAt(2, {
    ...cycle(
      0.55,
      stand(),
      CROUCH,
      ONE_FOOT_BACK,
      HIGH_PLANK,
      CHEST_DOWN,
      HIGH_PLANK,
      ONE_FOOT_BACK,
      CROUCH,
      stand(),
      pose([26, 38], 8, RUNNING_ARMS, [foot(50), toes(0, 45)]),
    ),
    travel: 50,
  }),
  burpee_broad_jump: picturedAt(7, {
    ...cycle(
      0.45,
      lasting(0.6, CROUCH),
      lasting(0.6, FEET_FLYING),
      CHEST_DOWN,
      lasting(0.6, through(HIGH_PLANK)),
      CROUCH,
      ...LEAP,
    ),
    travel: 80,
  }),
  broad_jump: picturedAt(3, { ...cycle(0.5, stand(), ...LEAP), travel: 80 }),
  jump_squat: cycle(0.45, pose([-15, 24], 34, GUARD, foot(0)), airborne(18, aim(-25))),
  pogo_hop: cycle(0.2, pose([0, 48], 0, aim(-5, 80), toes(0, 15)), airborne(8, aim(0, 95))),
  scissor_jump: picturedAt(
    0,
    alternating(
      0.2,
      pose([0, 45], 3, RUNNING_ARMS, [foot(16), toes(-20, 30)]),
      through(airborne(5, aim(-5, 85))),
    ),
  ),
  box_jump: picturedAt(
    1,
    using(
      cycle(
        0.45,
        LOADED,
        through(pose([12, 68], 22, aim(125), foot(12, 34, 25))),
        landing(38, 24),
        pose([38, 72], 0, DOWN, foot(38, 24)),
        through(pose([26, 62], 14, DOWN, [foot(38, 24), foot(8, 22, 30)])),
        pose([8, 47], 14, DOWN, [foot(38, 24), foot(0)]),
        through(pose([0, 48], 6, DOWN, [foot(14, 27), foot(0)])),
        stand(),
      ),
      box(28, 60),
    ),
  ),
  jumping_jack: fromFront(
    outAndBack(
      0.2,
      astride(5, aim(8)),
      through(pose([0, 55], 0, AHEAD, foot(13, 6, 30))),
      astride(22, JACK_OUT),
    ),
  ),
  step_jack: sideToSide(
    0.5,
    astride(5, aim(8)),
    pose([5, 47], 0, JACK_OUT, [toes(32, 30), foot(5)]),
  ),
  line_hop: using(
    sideToSide(
      0.17,
      pose([14, 47], -3, aim(15, 40), [foot(20), foot(-11)]),
      through(pose([0, 59], 0, aim(15, 40), foot(4.5, 9, 30))),
    ),
    floorLine,
  ),
  skater_hop: picturedAt(
    0,
    sideToSide(
      0.35,
      pose([20, 45], -16, SKATER_ARMS, [foot(22), aim(-40, -66)]),
      through(pose([0, 57], 0, aim(35), foot(22, 12, 30))),
    ),
  ),
  skater_step: sideToSide(
    0.5,
    pose([20, 44], -14, SKATER_ARMS, [foot(24), { ...toes(-48, 110), fold: -1 }]),
    pose([0, 43], 0, aim(25), foot(24)),
  ),
  side_step: sideSteps(aim(18, 5)),
  band_side_step: using(sideSteps(AKIMBO), bandRoundKnees),
  shuffle_touch: picturedAt(
    0,
    sideToSide(
      0.4,
      pose([22, 20], 42, [hand(52), aim(40, -30)], [foot(34), foot(8)]),
      pose([0, 46], 0, CLASPED, foot(8)),
    ),
  ),
  heel_curl: cycle(
    0.4,
    pose([0, 47], 4, aim(70), foot(0)),
    pose([0, 47], 6, aim(-55, 55), [aim(-8, -135), foot(0)]),
    pose([0, 47], 4, aim(70), foot(0)),
    pose([0, 47], 6, aim(-55, 55), [foot(0), aim(-8, -135)]),
  ),
  knee_to_elbow: alternating(
    0.45,
    stand(aim(140, 190)),
    pose([-2, 48], 20, [aim(-40, 60), aim(25, 150)], [aim(112, 0), foot(0)]),
  ),
};

import { bike, cones, skippingRope, treadmill, wall } from '../apparatus';
import { toward } from '../geometry';
import {
  BAG_HUGGED,
  BELL_AT_SIDE,
  BELL_IN_RACK,
  BELLS_AT_SIDES,
  BELLS_IN_RACK,
  dumbbell,
  dumbbells,
} from '../loads';
import {
  alternating,
  atTempo,
  cycle,
  fromFront,
  holding,
  type Movement,
  nonstop,
  sideToSide,
  stepping,
  using,
} from '../movement';
import { aim, foot, hand, type Limb, type Limbs, type Pose, pose, through, toes } from '../pose';
import { DOWN, KNEE_UP, RUNNING_ARMS, stand, straight } from './stances';

const BENT = aim(-5, 85);

const walking = (beatSec: number, lean: number, swung: Limbs, passing: Limbs): Movement =>
  nonstop(
    stepping(
      beatSec,
      38,
      pose([0, 46], lean, swung, [foot(16, 0, -15), toes(-22, 35)]),
      pose([18, 48], lean, passing, [foot(16), foot(9, 5, 25)]),
    ),
  );

const running = (beatSec: number, lean: number, step: number): Movement =>
  nonstop(
    stepping(
      beatSec,
      step,
      pose([0, 51], lean, RUNNING_ARMS, [aim(58, -8), aim(-30, -72)]),
      pose([step / 3, 45], lean, BENT, [foot(step / 3 + 6), aim(0, -105)]),
      pose(
        [(2 * step) / 3, 47],
        lean,
        [aim(30, 120), aim(-40, 45)],
        [toes(step / 3 + 6, 50), aim(55, -45)],
      ),
    ),
  );

const WALK = walking(0.3, 2, [aim(-20, -10), aim(18, 35)], aim(0, 10));
const RUN = running(0.13, 10, 66);

const onTreadmill = (slope: number, movement: Movement): Movement => ({
  ...movement,
  ground: treadmill,
  slope,
});

const marching = (beatSec: number, raised: Limb, arms: Limbs): Movement =>
  alternating(beatSec, stand(), pose([0, 48], 0, arms, [raised, foot(0)]));

const MARCH = marching(0.45, KNEE_UP, DOWN);

const runningOnSpot = (beatSec: number, raised: Limb): Movement =>
  alternating(
    beatSec,
    pose([1, 49], 3, RUNNING_ARMS, [raised, toes(0, 25)]),
    through(pose([1, 54], 3, BENT, foot(0, 5, 30))),
  );

const ROPE_ARMS = aim(18, 65);
const ROPE_DOWN = pose([0, 47.5], 0, ROPE_ARMS, foot(5));
const skipping = (beatSec: number, height: number): Movement =>
  fromFront(cycle(beatSec, ROPE_DOWN, pose([0, 51 + height], 0, ROPE_ARMS, foot(5, height, 40))));

const pedal = (deg: number): Limb => foot(...toward([-6, 18], deg, 10), 12);
const pedalling = (deg: number): Pose =>
  pose([-11, 53], 42, hand(34, 62), [pedal(deg), pedal(deg + 180)]);
const BIKE = using(
  nonstop(cycle(0.14, pedalling(90), ...[45, 0, -45, -90, -135, 180, 135].map(pedalling))),
  bike,
);

const wallDrive = (legs: Limbs): Pose => straight([-32, 5], 56, hand(44, 72), legs);

export const RUNNING: Record<string, Movement> = {
  run: RUN,
  strides: running(0.11, 16, 78),
  shuttle_run: using(running(0.12, 20, 66), cones(-50, 50)),
  walk: atTempo(0.36, WALK),
  brisk_walk: walking(0.22, 5, [aim(-40, 45), aim(30, 120)], BENT),
  a_skip: nonstop(
    stepping(
      0.2,
      24,
      pose([0, 57], 2, RUNNING_ARMS, [KNEE_UP, foot(-6, 5, 40)]),
      pose([12, 47], 2, BENT, [foot(20), toes(6, 20)]),
    ),
  ),
  butt_kicks: runningOnSpot(0.16, aim(5, -145)),
  high_knees: runningOnSpot(0.15, aim(98, -10)),
  jog_on_spot: runningOnSpot(0.18, aim(35, -55)),
  treadmill_run: onTreadmill(0, RUN),
  treadmill_hill_run: onTreadmill(9, running(0.14, 20, 58)),
  treadmill_incline_walk: onTreadmill(
    12,
    walking(0.28, 17, [aim(-25, 0), aim(20, 55)], aim(0, 25)),
  ),
  march_on_spot: marching(0.4, aim(55, -15), [aim(-20, -5), aim(20, 50)]),
  fast_march: marching(0.22, KNEE_UP, RUNNING_ARMS),
  fast_feet: alternating(0.12, pose([-9, 39], 28, aim(10, 100), [foot(6, 7, 20), toes(-6, 20)])),
  sprinter_drive: cycle(
    0.45,
    pose([-10, 36], 48, [aim(45, 135), aim(-75, 0)], [toes(-50), foot(0)]),
    pose([-2, 46], 20, RUNNING_ARMS, [aim(95, -20), foot(0)]),
  ),
  wall_drive: using(
    alternating(0.3, wallDrive(toes(-34, 40)), wallDrive([aim(80, -35), toes(-34, 40)])),
    wall(47),
  ),
  skipping: using(skipping(0.26, 6), skippingRope),
  fast_skip: using(skipping(0.17, 5), skippingRope),
  double_under: using(skipping(0.3, 15), skippingRope),
  high_knee_skipping: using(
    sideToSide(0.2, ROPE_DOWN, pose([0, 55], 0, ROPE_ARMS, [foot(7, 30, 40), foot(4, 5, 40)])),
    skippingRope,
  ),
  shadow_skipping: sideToSide(
    0.2,
    ROPE_DOWN,
    pose([0, 55], 0, aim(18, 95), [foot(6, 12, 40), foot(4, 5, 40)]),
  ),
  bike: BIKE,
  bike_sprint: atTempo(0.08, BIKE),
  farmers_carry: holding(atTempo(0.24, WALK), BELLS_AT_SIDES),
  db_farmers_carry: holding(atTempo(0.24, WALK), { ...BELLS_AT_SIDES, piece: dumbbells }),
  kb_suitcase_carry: holding(WALK, BELL_AT_SIDE),
  kb_rack_carry: holding(WALK, BELLS_IN_RACK),
  sandbag_carry: holding(WALK, BAG_HUGGED),
  kb_suitcase_march: holding(MARCH, BELL_AT_SIDE),
  db_suitcase_march: holding(MARCH, { ...BELL_AT_SIDE, piece: dumbbell }),
  kb_rack_march: holding(MARCH, BELL_IN_RACK),
};

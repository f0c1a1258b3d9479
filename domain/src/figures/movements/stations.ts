import {
  bandFrom,
  bandRoundHips,
  pulledSled,
  pushedSled,
  ropeSlack,
  rower,
  skiErg,
  wallTarget,
} from '../apparatus';
import { ball } from '../loads';
import {
  atTempo,
  cycle,
  type Movement,
  nonstop,
  outAndBack,
  picturedAt,
  stepping,
  using,
} from '../movement';
import { aim, foot, hand, lasting, type Limbs, type Pose, pose, through, toes } from '../pose';
import { squat, stand, tiptoe } from './stances';

const SKI = cycle(
  0.4,
  pose([3, 52], 8, aim(135, 165), toes(0, 30)),
  through(pose([-8, 44], 38, aim(35, 105), foot(0))),
  pose([-16, 38], 66, aim(-28, -20), foot(0)),
  through(pose([-6, 46], 28, aim(60, 85), foot(0))),
);

const ROWER_FEET = foot(24, 16, -55);
const ROW = using(
  outAndBack(
    0.5,
    pose([2, 18], 26, hand(47, 35), ROWER_FEET),
    through(pose([-23, 18], 8, hand(15, 36), ROWER_FEET)),
    pose([-24, 18], -24, hand(-23, 35), ROWER_FEET),
  ),
  rower,
);

const PUSHING = aim(50, 100);

const halfSquat = (near: number, far: number): Pose =>
  pose([(near + far) / 2 - 8, 37], 24, aim(20, 120), [foot(near), foot(far)]);

const DRAG = nonstop(
  stepping(
    0.3,
    -22,
    pose([0, 38], -16, aim(58), [toes(0, 20), foot(22, 0, -20)]),
    pose([-11, 39], -16, aim(58), [foot(0), foot(10, 6, 10)]),
  ),
);

const hauling = (hip: Pose['hip'], lean: number, stepX: number, arms: Limbs): Pose =>
  pose(hip, lean, arms, [foot(-14), foot(stepX)]);

export const STATIONS: Record<string, Movement> = {
  ski: using(SKI, skiErg),
  ski_power: using(atTempo(0.5, SKI), skiErg),
  band_ski_pull: using(SKI, bandFrom([56, 118])),
  fast_hinge: SKI,
  row: ROW,
  row_power: atTempo(0.7, ROW),
  sled_push: using(
    nonstop(
      stepping(
        0.3,
        34,
        pose([0, 36], 66, PUSHING, [toes(0, 20), toes(-34, 60)]),
        pose([17, 37], 66, PUSHING, [toes(0, 40), foot(4, 8, 60)]),
      ),
    ),
    pushedSled,
  ),
  sled_pull: picturedAt(
    1,
    using(
      cycle(
        0.6,
        hauling([-8, 38], 38, 14, aim(58)),
        hauling([-13, 36], -18, 14, aim(56)),
        hauling([-32, 39], -20, -36, aim(56)),
        hauling([-26, 41], -4, -36, [aim(-25, 70), aim(55)]),
      ),
      pulledSled,
      ropeSlack,
    ),
  ),
  sled_drag: using(DRAG, pulledSled),
  sled_row: using(
    cycle(0.8, pose([-14, 34], 32, aim(58), foot(0)), pose([-14, 36], 4, aim(-45, 70), foot(0))),
    pulledSled,
  ),
  band_backward_walk: using(
    outAndBack(0.5, halfSquat(0, 20), halfSquat(0, -20), halfSquat(-40, -20)),
    bandRoundHips,
  ),
  wall_ball: picturedAt(
    3,
    using(
      cycle(
        0.4,
        lasting(1.4, stand(aim(20, 150))),
        lasting(1.2, squat(aim(25, 155))),
        through(tiptoe(aim(150, 160))),
        { ...stand(aim(140, 160)), toss: [7, 23] },
        through(stand(aim(120, 160))),
      ),
      ball,
      wallTarget,
    ),
  ),
};

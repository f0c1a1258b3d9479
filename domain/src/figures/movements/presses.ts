import { box, wall } from '../apparatus';
import { bagOnPalms, ball, barbell, bell, dumbbell, dumbbells, IN_RACK } from '../loads';
import {
  atTempo,
  cycle,
  type Movement,
  outAndBack,
  paused,
  picturedAt,
  sideToSide,
  slowlyDown,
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
  through,
  toes,
  withArms,
} from '../pose';
import {
  AHEAD,
  dip,
  HIGH_PLANK,
  KNEES_BENT,
  LOW_PLANK,
  fromAbove,
  ON_HIPS,
  OVERHEAD,
  plank,
  PLANK_HANDS,
  stand,
  straight,
  supine,
} from './stances';

const PUSH_UP = picturedAt(0, cycle(0.9, HIGH_PLANK, LOW_PLANK));
const KNEELING_PUSH_UP = picturedAt(
  0,
  outAndBack(
    0.45,
    pose([-7.3, 15], 51, PLANK_HANDS, kneeAt(-26)),
    through(pose([-4.1, 9.8], 66, PLANK_HANDS, kneeAt(-26))),
    pose([-2.3, 4], 81, PLANK_HANDS, kneeAt(-26)),
  ),
);
const FOREARM = hand(44);

const press = (rack: Limbs, top: Limbs): Movement => cycle(0.9, stand(rack), stand(top));
const pushPress = (rack: Limbs, top: Limbs): Movement =>
  picturedAt(2, cycle(0.45, stand(rack), dip(rack), stand(top)));
const floorPress = (far?: Limb): Movement =>
  cycle(
    0.9,
    supine([aim(84, 178), far ?? aim(84, 165)], KNEES_BENT),
    supine([aim(180), far ?? aim(168)], KNEES_BENT),
  );

const BAR_AT_COLLAR = aim(30, 180);
const onBox = (riseDeg: number): Pose => straight([-50, 7], riseDeg, hand(22, 24), toes(-55, 62));
const WALL_FEET = foot(-61, 26, 90);

const FIST_UP = aim(25, 155);
const staggered = (lean: number, arms: Limbs): Pose =>
  pose([0, 45], lean, arms, [foot(12), foot(-14)]);
const chestPass = (arms: Limb, flown: number): Pose => ({
  ...staggered(5, arms),
  toss: [flown, 0],
});

export const PRESSES: Record<string, Movement> = {
  push_up: PUSH_UP,
  tempo_push_up: slowlyDown(paused(PUSH_UP)),
  negative_push_up: slowlyDown(PUSH_UP),
  close_push_up: picturedAt(0, slowlyDown(cycle(0.8, plank(19, hand(16)), plank(2, hand(16))))),
  hand_release_push_up: picturedAt(
    2,
    outAndBack(0.6, HIGH_PLANK, plank(-2), withArms(plank(-2), aim(-150, 40))),
  ),
  t_push_up: outAndBack(0.8, LOW_PLANK, HIGH_PLANK, plank(19.5, [aim(178), PLANK_HANDS])),
  knee_push_up: KNEELING_PUSH_UP,
  paused_knee_push_up: atTempo(0.8, KNEELING_PUSH_UP),
  incline_push_up: picturedAt(0, using(cycle(0.9, onBox(39), onBox(21)), box(16, 46))),
  pike_push_up: cycle(
    1,
    pose([-20, 53], 140, hand(12), toes(-35, 45)),
    pose([-1, 44], 138, hand(12), toes(-35, 65)),
  ),
  wall_feet_push_up: picturedAt(
    0,
    using(
      slowlyDown(
        cycle(
          0.8,
          straight([-53, 34], 0, PLANK_HANDS, WALL_FEET),
          straight([-53, 34], -17, PLANK_HANDS, WALL_FEET),
        ),
      ),
      wall(-57, 70),
    ),
  ),
  wall_walk: using(
    outAndBack(
      0.8,
      HIGH_PLANK,
      pose([-3, 46], 115, [hand(22), hand(8)], [foot(-60, 44, 95), foot(-60, 30, 95)]),
      pose([-27, 60], 152, [hand(-12), hand(-4)], [foot(-60, 96, 120), foot(-60, 90, 120)]),
    ),
    wall(-57, 112),
  ),
  archer_push_up: fromAbove(
    sideToSide(
      0.9,
      through(pose([0, 48], 0, aim(65, 115), foot(7))),
      pose([0, 48], 14, [aim(25, 145), aim(92)], foot(7)),
    ),
  ),
  plank_up_down: picturedAt(
    1,
    cycle(
      0.5,
      plank(7, FOREARM),
      plank(9, [hand(26), FOREARM]),
      plank(19.5, hand(26)),
      plank(9, [FOREARM, hand(26)]),
    ),
  ),
  kb_press: using(press([IN_RACK, ON_HIPS], [OVERHEAD, ON_HIPS]), bell),
  db_press: using(press([IN_RACK, ON_HIPS], [OVERHEAD, ON_HIPS]), dumbbell),
  overhead_press: using(press(BAR_AT_COLLAR, OVERHEAD), barbell),
  kb_push_press: using(pushPress([IN_RACK, ON_HIPS], [OVERHEAD, ON_HIPS]), bell),
  db_push_press: using(pushPress([IN_RACK, aim(45, 160)], [OVERHEAD, aim(160)]), dumbbells),
  barbell_push_press: using(pushPress(BAR_AT_COLLAR, OVERHEAD), barbell),
  sandbag_push_press: using(pushPress(aim(40, 160), aim(168)), bagOnPalms),
  kb_floor_press: using(floorPress(aim(86)), bell),
  db_floor_press: using(floorPress(), dumbbells),
  ball_chest_pass: using(
    outAndBack(
      0.3,
      chestPass(aim(-25, 110), 0),
      through(chestPass(aim(80, 100), 0)),
      chestPass(AHEAD, 18),
    ),
    ball,
    wall(70),
  ),
  shadow_boxing: cycle(
    0.25,
    staggered(6, FIST_UP),
    staggered(12, [aim(95), FIST_UP]),
    staggered(6, FIST_UP),
    staggered(14, [FIST_UP, aim(95)]),
  ),
};

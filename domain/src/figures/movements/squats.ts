import { bandFromFeet, wall } from '../apparatus';
import {
  AT_CHEST,
  BAG_HUGGED,
  ball,
  BAR_IN_RACK,
  BAR_ON_BACK,
  barbell,
  BELL_AT_CHEST,
  BELL_IN_RACK,
  BELLS_IN_RACK,
  bell,
  DUMBBELL_AT_CHEST,
  dumbbells,
  IN_RACK,
  uprightBell,
} from '../loads';
import {
  cycle,
  fromFront,
  holding,
  type Movement,
  outAndBack,
  paused,
  picturedAt,
  slowlyDown,
  using,
} from '../movement';
import { aim, foot, hand, type Limbs, pose, through, toes } from '../pose';
import {
  AHEAD,
  astride,
  CLASPED,
  DOWN,
  GUARD,
  lift,
  ON_HIPS,
  OVERHEAD,
  squat,
  stand,
  tiptoe,
} from './stances';

const SQUAT = cycle(1, stand(), squat(AHEAD));
const HALFWAY = pose([-15, 35], 26, AHEAD, foot(0));

const thruster = (rack: Limbs, top: Limbs = OVERHEAD): Movement =>
  outAndBack(0.5, squat(rack), through(stand(rack)), stand(top));

const CALF_RAISE = cycle(0.8, stand(ON_HIPS), tiptoe(ON_HIPS));
const WALL_SEAT = pose([-24, 24], 0, aim(15, 70), foot(0));

export const SQUATS: Record<string, Movement> = {
  air_squat: SQUAT,
  tempo_squat: slowlyDown(paused(SQUAT)),
  one_and_half_squat: cycle(0.75, stand(), squat(AHEAD), HALFWAY, squat(AHEAD)),
  squat_reach: cycle(0.8, squat(GUARD), tiptoe(aim(165))),
  sumo_squat: paused(
    fromFront(cycle(1, astride(22, CLASPED), pose([0, 25], 0, CLASPED, foot(22)))),
  ),
  squat_pry: fromFront(
    cycle(
      1.4,
      pose([-2, 13], -4, aim(25, -105), foot(15)),
      pose([2, 13], 4, aim(25, -105), foot(15)),
    ),
  ),
  wall_sit: using(cycle(2, WALL_SEAT, { ...WALL_SEAT, round: -0.6 }), wall(-30)),
  // Its wall is beside the athlete, where a side view cannot show it.
  pistol_squat: cycle(
    1.4,
    pose([0, 48], 0, aim(70), [foot(0), aim(30)]),
    pose([-13, 15], 36, AHEAD, [foot(0), aim(86)]),
  ),
  skater_squat: cycle(
    1.2,
    pose([0, 48], 2, DOWN, [foot(0), aim(0, -80)]),
    pose([-15, 25], 42, AHEAD, [foot(0), aim(-12, -115)]),
  ),
  kb_goblet_squat: holding(SQUAT, BELL_AT_CHEST),
  kb_pause_squat: holding(paused(SQUAT), BELL_AT_CHEST),
  kb_rack_squat: holding(SQUAT, { ...BELL_IN_RACK, arms: [aim(40, 152), aim(80)] }),
  kb_double_front_squat: holding(SQUAT, BELLS_IN_RACK),
  db_goblet_squat: holding(SQUAT, DUMBBELL_AT_CHEST),
  db_front_squat: holding(SQUAT, { ...BELLS_IN_RACK, piece: dumbbells }),
  back_squat: holding(SQUAT, BAR_ON_BACK),
  front_squat: holding(SQUAT, BAR_IN_RACK),
  sandbag_squat: holding(SQUAT, BAG_HUGGED),
  kb_thruster: using(thruster(AT_CHEST, aim(160)), uprightBell),
  db_thruster: using(thruster([IN_RACK, aim(45, 160)], [OVERHEAD, aim(160)]), dumbbells),
  barbell_thruster: using(thruster(aim(35, 185)), barbell),
  ball_thruster: using(thruster(aim(20, 150)), ball),
  band_thruster: using(thruster(IN_RACK, aim(168)), bandFromFeet),
  ball_clean: picturedAt(
    2,
    using(
      cycle(
        0.5,
        lift(aim(8)),
        through(tiptoe(aim(0, 25))),
        squat(aim(20, 145)),
        stand(aim(15, 140)),
      ),
      ball,
    ),
  ),
  calf_raise: CALF_RAISE,
  kb_calf_raise: holding(CALF_RAISE, { arms: aim(16), piece: bell }),
  single_leg_calf_raise: using(
    cycle(
      0.8,
      pose([0, 48], 2, hand(28, 74), [foot(0), aim(0, -85)]),
      pose([3, 55], 2, hand(28, 74), [toes(0, 55), aim(0, -85)]),
    ),
    wall(31),
  ),
};

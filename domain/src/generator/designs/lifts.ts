import { move } from './design';
import { CARRY } from './moves';

// The moves of strength work, from the form that takes most weight to the one that needs none.
// Reps count both sides.

// prettier-ignore
const TWO_LEG_SQUATS = move({ kb_double_front_squat: 8, db_front_squat: 10, kb_goblet_squat: 10, db_goblet_squat: 10, sandbag_squat: 10 });
// prettier-ignore
export const LOADED_LUNGES = move({ db_lunge: 16, kb_split_squat: 16, db_split_squat: 16, sandbag_reverse_lunge: 16 });

// prettier-ignore
export const SQUAT = move(TWO_LEG_SQUATS.options, LOADED_LUNGES, move({ pistol_squat: 10, wall_split_squat: 20, tempo_squat: 16 }));
// prettier-ignore
export const LUNGE = move(LOADED_LUNGES.options, TWO_LEG_SQUATS, move({
  bulgarian_split_squat: 20, wall_split_squat: 20, split_squat: 24, one_and_half_squat: 15,
}));
// prettier-ignore
export const HINGE = move({
  db_romanian_deadlift: 10, kb_double_deadlift: 10, kb_deadlift: 12, kb_romanian_deadlift: 12, db_deadlift: 12, sandbag_deadlift: 12,
  kb_single_leg_deadlift: 16, db_single_leg_deadlift: 16, hamstring_bridge: 20, single_leg_bridge: 24,
});
// prettier-ignore
export const ROW = move({
  db_row: 20, kb_row: 20, kb_two_hand_row: 12, sandbag_row: 12, band_row: 16, one_arm_doorway_row: 20, doorway_row: 16,
});
export const PULL = move({ pull_up: 5 }, ROW);
// prettier-ignore
export const PUSH = move({ db_floor_press: 10, kb_floor_press: 16, tempo_push_up: 8, incline_push_up: 15, knee_push_up: 15 });
// prettier-ignore
export const OVERHEAD = move({ db_push_press: 10, kb_press: 16, db_press: 16, sandbag_push_press: 10 }, PUSH, move({ pike_push_up: 8 }));

export const BAR_PRESS = move({ overhead_press: 8 }, OVERHEAD);
export const HEAVY_SQUAT = move({ back_squat: 5 });
export const HEAVY_FRONT_SQUAT = move({ front_squat: 5 });
export const HEAVY_DEADLIFT = move({ deadlift: 4 });
export const BAR_SQUAT = move({ back_squat: 8 }, SQUAT);
export const BAR_DEADLIFT = move({ deadlift: 7 }, HINGE);
export const SECOND_BAR_SQUAT = move({ front_squat: 6 }, BAR_SQUAT);
export const BAR_HINGE = move({ romanian_deadlift: 8 }, HINGE);

export const PLANK = move({ plank: 50 });
export const SIDE_PLANK = move({ side_plank: 60 });
// prettier-ignore
export const TRUNK = move({ hollow_hold: 35, band_pallof_press: 20, dead_bug: 24, hanging_knee_raise: 12 });
export const HIPS = move({
  kb_swing: 15,
  db_bridge: 15,
  hamstring_walkout: 8,
  single_leg_deadlift: 20,
});
export const CALVES = move({ single_leg_calf_raise: 30, calf_raise: 30 });

/** What a coach turns to when a sore joint or tired legs rule out a lift. */
// prettier-ignore
export const SPARE_LIFT = move(
  { barbell_bridge: 10, db_bridge: 15, kb_bridge: 15, box_hip_thrust: 16, single_leg_bridge: 24, hamstring_walkout: 8, single_leg_deadlift: 20 },
  CALVES, CARRY, TRUNK, SIDE_PLANK,
  move({ band_side_step: 24, side_leg_raise: 24, prone_y_raise: 12, back_extension: 12, bird_dog: 16, heel_tap: 24 }),
  HINGE, ROW, OVERHEAD,
);

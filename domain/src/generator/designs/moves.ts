import { move, piece } from './design';

// The moves of conditioning work. An amount is one set of about 40 s. An exercise that the catalog
// calls gentle is for beginners, so it comes first where they should have it.

export const RUN = piece(move({ run: 400, treadmill_run: 400 }));
export const MACHINE = move({ row: 250, ski: 250, bike: 60 });
export const ENGINE = piece(move(RUN.options, MACHINE));
export const WALK = move({ brisk_walk: 120, treadmill_incline_walk: 120 });

// prettier-ignore
const ANY_CARDIO = move({
  jumping_jack: 45, jog_on_spot: 45, skater_step: 30, shadow_boxing: 45, knee_to_elbow: 45,
  high_knees: 35, skater_hop: 24, shuffle_touch: 16, line_hop: 35, mountain_climber: 35, scissor_jump: 50,
  shadow_skipping: 45, fast_march: 45, side_step: 45,
});
export const SKIPPING = move(
  { skipping: 45, jumping_jack: 45, high_knees: 35, mountain_climber: 35 },
  ANY_CARDIO,
);
export const HIGH_KNEES = move({ jog_on_spot: 45, high_knees: 35 }, ANY_CARDIO);
export const SKATERS = move({ skater_step: 30, skater_hop: 24 }, ANY_CARDIO);
export const CLIMBERS = move({ mountain_climber: 35 }, ANY_CARDIO);
export const SHUFFLES = move({ shuffle_touch: 16 }, ANY_CARDIO);
/** A run or a machine where there is one, and floor cardio where there is not. */
export const ENGINE_OR_FLOOR = piece(move(ENGINE.options, SKIPPING));
/** A minute's worth. */
export const SPRINT = move(
  { ...MACHINE.options, bike: 45, shuttle_run: 100, skipping: 45, jumping_jack: 45 },
  CLIMBERS,
);

// prettier-ignore
export const SQUATS = move({ kb_goblet_squat: 15, db_goblet_squat: 15, db_front_squat: 12, sandbag_squat: 15, air_squat: 20 });
export const WALL_BALLS = move({ wall_ball: 15, db_thruster: 12, kb_thruster: 12 }, SQUATS);
// prettier-ignore
export const LUNGES = move({
  sandbag_lunge: 20, kb_walking_lunge: 16, db_lunge: 16, db_goblet_lunge: 16, kb_goblet_lunge: 16,
  sandbag_reverse_lunge: 16, reverse_lunge: 20,
});
// prettier-ignore
export const SWINGS = move({ kb_swing: 20, db_snatch: 16, sandbag_clean: 10, db_deadlift: 15, kb_deadlift: 15, sandbag_deadlift: 15, ball_clean: 12 });
// prettier-ignore
export const CARRY = move({
  farmers_carry: 50, db_farmers_carry: 50, kb_suitcase_carry: 50, sandbag_carry: 50,
});
// prettier-ignore
export const ROWS = move({ kb_gorilla_row: 20, kb_two_hand_row: 15, sandbag_row: 15, db_row: 20, band_row: 20 });
export const PRESS = move({ db_push_press: 12, kb_push_press: 16, sandbag_push_press: 12 });
export const SLED_PUSH = move({ sled_push: 25 });
export const SLED_PULL = move({ sled_pull: 25 });

export const BURPEES = move({ step_back_burpee: 10, burpee: 10 });
export const BROAD_JUMPS = move({ burpee_broad_jump: 15 }, BURPEES);
export const PUSH_UPS = move({ incline_push_up: 12, knee_push_up: 12, push_up: 10 });
export const SIT_UPS = move({ sit_up: 15 });
export const CRAWL = move({ bear_crawl: 35 });
export const SKI_HINGES = move({ fast_hinge: 25 });
export const UP_DOWNS = move({ plank_up_down: 12 });
export const ANY_ROWS = move(ROWS.options, move({ doorway_row: 15 }));
export const REST = move({ walk: 45 });

/** What a coach turns to when a sore joint, tired legs or the neighbours rule out a move. */
// prettier-ignore
export const SPARE = move({ ski: 250, row: 250, bike: 60 }, SWINGS, CARRY, ANY_ROWS, PUSH_UPS, PRESS, move({
  kb_suitcase_march: 40, db_suitcase_march: 40, air_squat: 20, reverse_lunge: 20, kb_bridge: 15, db_bridge: 15, single_leg_bridge: 16,
  sit_up: 15, shoulder_tap: 24, dead_bug: 16, glute_bridge: 15, sprinter_drive: 30, calf_raise: 20,
  side_leg_raise: 20, heel_curl: 45,
}), ANY_CARDIO);

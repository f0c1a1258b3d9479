const RUNS = [['run'], ['treadmill_run']];
const MACHINES = [['row', 'ski', 'bike']];
const LOW_IMPACT = ['step_jack', 'fast_march', 'shadow_boxing', 'knee_to_elbow', 'box_step_up'];
const HAND_HINGES = [
  'kb_deadlift',
  'kb_romanian_deadlift',
  'db_romanian_deadlift',
  'db_deadlift',
  'sandbag_deadlift',
];
const LIGHT_HINGES = [
  ['db_single_leg_deadlift', 'kb_single_leg_deadlift'],
  ['single_leg_deadlift', 'band_good_morning', 'hamstring_bridge', 'hamstring_walkout'],
];

/**
 * The exercises that can fill each role, in ranks: the race's stations first, then well-known moves
 * with kit, then those without. Nothing outside these lists is ever generated.
 */
// prettier-ignore
const TABLE = {
  run: RUNS,
  machine: MACHINES,
  secondMachine: MACHINES,
  thirdMachine: MACHINES,
  engine: [...RUNS, ...MACHINES],
  easyEngine: [...RUNS, ...MACHINES, ['treadmill_incline_walk', 'brisk_walk']],
  cardio: [...MACHINES, ['skipping', 'fast_skip'], ['jumping_jack', 'high_knees', 'mountain_climber', 'skater_hop'], LOW_IMPACT],
  lowImpact: [LOW_IMPACT, ['side_step', 'heel_curl']],
  rest: [['walk']],

  legs: [
    ['wall_ball', 'sandbag_lunge', 'sled_push'],
    ['kb_goblet_squat', 'kb_thruster', 'kb_goblet_lunge', 'db_thruster', 'db_goblet_squat', 'db_lunge', 'sandbag_squat', 'sandbag_reverse_lunge', 'box_step_up', 'band_thruster'],
    ['air_squat', 'reverse_lunge', 'walking_lunge'],
  ],
  upper: [
    ['sled_pull', 'farmers_carry', 'ski', 'row'],
    ['db_farmers_carry', 'kb_suitcase_carry', 'sandbag_carry', 'kb_row', 'db_row', 'sandbag_row', 'band_row', 'db_push_press', 'kb_push_press', 'sandbag_push_press'],
    ['push_up', 'hand_release_push_up', 'incline_push_up', 'burpee_broad_jump'],
    ['knee_push_up'],
  ],
  push: [['push_up', 'hand_release_push_up', 'db_push_press', 'kb_push_press', 'sandbag_push_press', 'burpee'], ['incline_push_up', 'knee_push_up', 'step_back_burpee']],
  hinge: [['kb_swing', 'db_snatch', 'db_deadlift', 'sandbag_clean'], ['kb_deadlift', 'db_romanian_deadlift', 'sandbag_deadlift', 'ball_clean', 'band_good_morning'], ['sit_up', 'v_up', 'bicycle_crunch'], ['single_leg_bridge', 'glute_bridge']],
  burpee: [['burpee_broad_jump', 'burpee'], ['step_back_burpee', 'mountain_climber']],
  core: [['sit_up', 'v_up', 'hanging_knee_raise', 'plank', 'shoulder_tap', 'bicycle_crunch'], ['dead_bug', 'glute_bridge', 'side_plank']],

  squat: [
    ['back_squat'], ['front_squat'],
    ['db_front_squat', 'kb_goblet_squat', 'db_goblet_squat', 'sandbag_squat'],
    ['kb_split_squat', 'db_split_squat'],
    ['tempo_squat', 'split_squat', 'bulgarian_split_squat', 'wall_split_squat', 'skater_squat', 'pistol_squat'],
  ],
  deadlift: [['deadlift'], ['romanian_deadlift'], HAND_HINGES, ...LIGHT_HINGES],
  secondHinge: [['romanian_deadlift'], HAND_HINGES, ...LIGHT_HINGES],
  bridge: [['barbell_bridge', 'kb_bridge', 'db_bridge'], ['single_leg_bridge', 'box_hip_thrust', 'hamstring_walkout'], ['glute_bridge']],
  lunge: [
    ['db_lunge', 'kb_goblet_lunge', 'db_split_squat', 'kb_split_squat', 'sandbag_reverse_lunge'],
    ['barbell_lunge', 'db_goblet_lunge'],
    ['bulgarian_split_squat', 'box_step_up', 'split_squat', 'reverse_lunge', 'lateral_lunge', 'wall_split_squat', 'cossack_squat'],
  ],
  press: [
    ['db_press', 'db_floor_press', 'db_push_press', 'kb_press', 'kb_floor_press', 'overhead_press'],
    ['sandbag_push_press', 'push_up', 'pike_push_up', 'tempo_push_up', 'archer_push_up'],
    ['incline_push_up', 'knee_push_up'],
  ],
  row: [
    ['pull_up', 'db_row', 'kb_row'],
    ['barbell_row', 'kb_two_hand_row', 'sandbag_row', 'band_row', 'chin_up'],
    ['negative_pull_up', 'prone_y_raise', 'back_extension', 'prone_pull'],
  ],
  carry: [['farmers_carry', 'db_farmers_carry'], ['kb_suitcase_carry', 'sandbag_carry'], ['db_suitcase_march', 'kb_suitcase_march']],
  brace: [['plank', 'side_plank', 'dead_bug', 'hanging_knee_raise', 'hollow_hold', 'band_pallof_press'], ['bird_dog', 'heel_tap']],
  mobility: [['hip_opener', 'open_book', 'lunge_rotation', 'cat_cow', 'ankle_rock']],
  sledPush: [['sled_push']],
  sledPull: [['sled_pull']],
};

export type Role = keyof typeof TABLE;
export const ROLES: Record<Role, readonly (readonly string[])[]> = TABLE;

/** Where a coach turns when the kit or a sore joint leaves a role empty. A role that is not here has no second choice. */
export const SECOND_CHOICES: Partial<Record<Role, readonly Role[]>> = {
  cardio: ['lowImpact'],
  lowImpact: ['core'],
  legs: ['hinge', 'upper', 'core', 'lowImpact'],
  upper: ['hinge', 'core', 'lowImpact'],
  push: ['upper', 'core', 'lowImpact'],
  hinge: ['core', 'lowImpact'],
  burpee: ['push', 'cardio', 'core'],
  core: ['lowImpact'],
  squat: ['deadlift', 'bridge'],
  deadlift: ['bridge', 'squat'],
  secondHinge: ['bridge', 'lunge'],
  lunge: ['bridge', 'brace'],
  press: ['row', 'brace'],
  row: ['brace'],
  carry: ['brace'],
  brace: ['core'],
};

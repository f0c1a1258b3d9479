export const ROUNDS = { min: 1, max: 50 } as const;
export const TIME_CAP_SEC = { min: 60, max: 120 * 60 } as const;
export const LOAD_KG = { min: 0, max: 300 } as const;
export const RPE = { min: 1, max: 10 } as const;
export const EMOM_MAX_WORK_SEC = 60;
export const DURATION_MIN = { min: 10, max: 90, step: 5 } as const;

// The limits below are set well above real use. They bound what one record can cost to store.
export const MAX_KITS = 20;
export const MAX_OWN_EXERCISES = 200;
export const MAX_TIME_OFF = 100;
export const MAX_TUNE_UPS = 6;
export const MAX_STATION_SETS = 40;
export const MAX_BLOCKS = 30;
export const MAX_ITEMS_PER_BLOCK = 30;
export const MAX_REPS = 1000;
export const MAX_DISTANCE_M = 100_000;
export const MAX_ITEM_SEC = 6 * 60 * 60;
export const MAX_SPLITS = 3000;
export const MAX_TITLE_LENGTH = 120;
export const MAX_LINE_LENGTH = 400;
export const MAX_TEXT_LENGTH = 5000;

/** One `POST /sync` holds at most this many changes and bytes; a first upload goes in batches. */
export const MAX_SYNC_CHANGES = 500;
export const MAX_SYNC_BYTES = 8 * 1024 * 1024;
export const MAX_SEARCH_LENGTH = 100;

/** From near the world record to a slow walk. */
export const FIVE_KM_SEC = { min: 13 * 60, max: 75 * 60 } as const;

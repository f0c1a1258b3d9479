import { profileSchema } from '../../src/model/profile';
import { EQUIPMENT_IDS } from '../../src/model/vocabulary';

/** Earlier than any clock that a test sets, so that what the app saves wins. */
export const SEEDED_AT = '2024-01-01T00:00:00.000Z';

/** Intermediate, women's loads, a full gym, an hour a session. */
export const aProfile = (fields = {}) =>
  profileSchema.parse({
    id: 'profile',
    displayName: 'Sam',
    level: 'intermediate',
    equipment: EQUIPMENT_IDS,
    defaultDurationMin: 60,
    units: 'metric',
    shareHealthDefault: false,
    shareActivityDefault: false,
    createdAt: SEEDED_AT,
    updatedAt: SEEDED_AT,
    ...fields,
  });

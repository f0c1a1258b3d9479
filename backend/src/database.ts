import { dayOfDate } from '@hyrox/domain/calendar/days';
import { builtInPrograms } from '../content/programs/catalogue';
import { sampleRaces } from '../content/samples/sampleRaces';
import { type Settings } from './config/settings';
import { connect } from './repository/connection/connect';
import { type Connection } from './repository/connection/connection';
import { migrate } from './repository/connection/migrate';
import { seedPrograms, seedSamples } from './service/seedService';

/** Connects, and brings the tables and the built-in content up to this release. */
export async function openDatabase(
  settings: Settings,
  { samples }: { samples: boolean },
): Promise<Connection> {
  const connection = await connect(settings);
  const { db } = connection;
  try {
    await migrate(db);
    await seedPrograms(db, builtInPrograms());
    if (samples) await seedSamples(db, () => sampleRaces(dayOfDate(new Date())));
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

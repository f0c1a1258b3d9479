import { type Settings } from '../../config/settings';
import { type Connection } from './connection';

/** Each driver is loaded only when it is the one in use. */
export async function connect(settings: Settings): Promise<Connection> {
  if (settings.databaseUrl) {
    const { connectPostgres } = await import('./postgres');
    return connectPostgres(settings.databaseUrl, settings.databasePoolSize);
  }
  const { connectEmbedded } = await import('./embedded');
  return connectEmbedded(settings.dataDir);
}

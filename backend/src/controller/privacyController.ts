import { privacyPage } from '../../content/privacyPage';
import { type Context } from '../service/context';
import { type Api, PUBLIC } from './api';

export function privacyRoutes(api: Api, { settings }: Context): void {
  const page = privacyPage(settings.supportInbox);
  api.get('/privacy', { schema: { ...PUBLIC, hide: true } }, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(page),
  );
}

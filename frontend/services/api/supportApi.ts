import { type SupportMessage } from '@hyrox/domain/model/support';
import { call } from './client';

export async function postSupportMessage({
  id,
  subject,
  body,
}: Pick<SupportMessage, 'id' | 'subject' | 'body'>): Promise<void> {
  await call({ method: 'POST', url: '/support', data: { id, subject, body } });
}

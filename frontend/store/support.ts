import { Refusal } from '@hyrox/domain/model/origin';
import { type SupportMessage, supportMessageSchema } from '@hyrox/domain/model/support';
import { postSupportMessage } from '@/services/api/supportApi';
import { openAccount } from '@/services/sync/openAccount';
import { currentOrigin } from './account';
import { syncNow } from './sync';

/** Once saved, sync will deliver it. Throws a `Refusal` for invalid text. */
export async function queueSupportMessage(text: {
  subject: string;
  body: string;
}): Promise<SupportMessage> {
  const { userId, now, newId } = currentOrigin();
  const fields = { ...text, id: newId(), userId, sentAt: now, updatedAt: now };
  const { data: record, error } = supportMessageSchema.safeParse(fields);
  if (error) throw new Refusal(error.issues[0]?.message);
  await openAccount().records.save([{ type: 'supportMessage', record }]);
  return record;
}

/** Both routes carry the same id, for which the server keeps one row and sends one mail. */
export function sendQueuedMessage(message: SupportMessage): Promise<void> {
  return postSupportMessage(message).finally(() => void syncNow());
}

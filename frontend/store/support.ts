import { Refusal } from '@hyrox/domain/model/origin';
import { supportMessageSchema } from '@hyrox/domain/model/support';
import { postSupportMessage } from '@/services/api/supportApi';
import { openAccount } from '@/services/sync/openAccount';
import { currentOrigin } from './account';
import { syncNow } from './sync';

/**
 * The message is saved first, so `queued` means that sync will deliver it. Both routes carry the same
 * id, for which the server keeps one row and sends one mail. Throws a `Refusal` for invalid text.
 */
export async function sendSupportMessage(text: {
  subject: string;
  body: string;
}): Promise<'sent' | 'queued'> {
  const { userId, now, newId } = currentOrigin();
  const fields = { ...text, id: newId(), userId, sentAt: now, updatedAt: now };
  const { data: record, error } = supportMessageSchema.safeParse(fields);
  if (error) throw new Refusal(error.issues[0]?.message);
  await openAccount().records.save([{ type: 'supportMessage', record }]);
  const outcome = await postSupportMessage(record).then(
    () => 'sent' as const,
    () => 'queued' as const,
  );
  void syncNow();
  return outcome;
}

import { findUser } from '../repository/accountRepository';
import { findRecords } from '../repository/recordRepository';
import { claimUnsent, markMailed } from '../repository/supportRepository';
import { sha256 } from '../security/secrets';
import { type Session } from './accountService';
import { type Context } from './context';
import { Failure } from './failure';
import { refund, spend, supportMailLimits } from './limitService';
import { push } from './pushService';

/** Longer than a delivery can take, so that no second copy of the server sends the same mail. */
const RETRY_AFTER_SEC = 5 * 60;

/** The message becomes a synced record, so it is one row and one mail by either route. */
export async function receiveMessage(
  context: Context,
  session: Session,
  message: { id: string; subject: string; body: string },
): Promise<void> {
  const type = 'supportMessage';
  const stored = await findRecords(context.db, session.user.id, [{ id: message.id, type }]);
  if (stored?.length) return;
  const now = new Date().toISOString();
  const record = { ...message, sentAt: now, updatedAt: now };
  const { results } = await push(context, session, [{ type, record }]);
  if (results[0]?.reason) throw new Failure('invalid_request', results[0].reason);
}

/** False when no message is due. One that fails, or is over its sender's limit, comes due again. */
export async function mailNextMessage({ db, mailer, settings, log }: Context): Promise<boolean> {
  if (!mailer || !settings.supportInbox) return false;
  const message = await claimUnsent(db, RETRY_AFTER_SEC);
  if (!message) return false;
  const sender = await findUser(db, message.userId);
  if (!sender) return true;
  const limits = supportMailLimits(sender.id);
  try {
    await spend(db, limits);
    await mailer.sendPatiently({
      to: settings.supportInbox,
      replyTo: sender.email,
      subject: message.subject,
      text: `${message.body}\n\n-- \nFrom ${sender.email}, account ${sender.id}\n`,
      // A crash between sending and noting it sends the mail again; mailboxes merge by this id.
      messageId: `<${sha256(`${sender.id} ${message.id}`)}@hyrox-training>`,
    });
    await markMailed(db, message);
  } catch (error) {
    if (error instanceof Failure) return true;
    await refund(db, limits);
    log.error({ err: error }, 'A support message could not be mailed. It will be tried again.');
  }
  return true;
}

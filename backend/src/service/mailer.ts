import { createTransport } from 'nodemailer';

interface Mail {
  to: string;
  subject: string;
  /** Always plain text, so nothing that an athlete types is ever read as markup. */
  text: string;
  replyTo?: string;
  messageId?: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

/** A dead mail server is reported before the app's own 15 s run out. */
const STEP_TIMEOUT_MS = 6000;
/** Long, because giving up on a mail that then arrives would send it twice. */
const TRANSFER_TIMEOUT_MS = 60_000;

export function createMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    {
      url,
      connectionTimeout: STEP_TIMEOUT_MS,
      greetingTimeout: STEP_TIMEOUT_MS,
      socketTimeout: TRANSFER_TIMEOUT_MS,
    },
    { from },
  );
  return async (mail) => void (await transport.sendMail(mail));
}

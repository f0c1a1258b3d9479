import { createTransport } from 'nodemailer';

interface Mail {
  to: string;
  subject: string;
  /** Always plain text, so nothing that an athlete types is ever read as markup. */
  text: string;
  replyTo?: string;
  messageId?: string;
}

type Send = (mail: Mail) => Promise<void>;

export interface Mailer {
  /** For a mail that an athlete is waiting for. */
  sendPromptly: Send;
  /** For one that is retried, where giving up on a mail that then arrives would send it twice. */
  sendPatiently: Send;
}

/** A dead mail server is reported before the app's own 15 s run out. */
const STEP_TIMEOUT_MS = 6000;
const PATIENT_TIMEOUT_MS = 60_000;

export function createMailer(url: string, from: string): Mailer {
  function sender(socketTimeout: number): Send {
    const transport = createTransport(
      {
        url,
        dnsTimeout: STEP_TIMEOUT_MS,
        connectionTimeout: STEP_TIMEOUT_MS,
        greetingTimeout: STEP_TIMEOUT_MS,
        socketTimeout,
      },
      { from },
    );
    return async (mail) => void (await transport.sendMail(mail));
  }
  return { sendPromptly: sender(STEP_TIMEOUT_MS), sendPatiently: sender(PATIENT_TIMEOUT_MS) };
}

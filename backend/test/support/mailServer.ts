import { once } from 'node:events';
import { type AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailServer {
  url: string;
  /** The mails whose envelope named this address. */
  mailsTo: (address: string) => ParsedMail[];
  /** While set, every mail is turned away. */
  refusing: boolean;
  /** While set, the server greets and then never answers a recipient. */
  hanging: boolean;
  close: () => Promise<void>;
}

export async function startMailServer(): Promise<MailServer> {
  const received: { recipients: string[]; mail: ParsedMail }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    closeTimeout: 100,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => {
      if (!server.hanging) done(server.refusing ? new Error('Not now') : null);
    },
    onData: (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        received.push({ recipients, mail });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const server: MailServer = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mailsTo: (address) =>
      received.filter(({ recipients }) => recipients.includes(address)).map(({ mail }) => mail),
    refusing: false,
    hanging: false,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return server;
}

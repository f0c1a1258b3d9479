import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { signInWithCode } from './support/caller';
import { startMailServer } from './support/mailServer';
import { change } from './support/records';
import { newEmail, startTestServer } from './support/testServer';

const INBOX = 'support@example.org';
const PATIENCE = { timeout: 30_000 };
let mail, server;

beforeAll(async () => {
  mail = await startMailServer();
  server = await startTestServer({ SMTP_URL: mail.url, SUPPORT_INBOX: INBOX });
});
afterAll(async () => {
  await server.close();
  await mail.close();
});

const mailedCode = (email) => /\d{6}/.exec(mail.mailsTo(email).at(-1).text)[0];
const signIn = (email = newEmail()) =>
  signInWithCode(
    () => server.url,
    email,
    () => mailedCode(email),
  );
const mailsFrom = ({ email }) => mail.mailsTo(INBOX).filter((each) => each.replyTo.text === email);
const rowsOf = ({ userId }, condition = 'true') =>
  server.sql(`select * from support_messages where user_id = '${userId}' and ${condition}`);
const mailed = (athlete, count) =>
  vi.waitFor(async () => {
    expect(await rowsOf(athlete, 'mailed_at is not null')).toHaveLength(count);
  }, PATIENCE);

describe('sign-in by mail', () => {
  it('mails the code and does not print it', async () => {
    const { email } = await signIn();
    expect(mail.mailsTo(email)[0].from.text).toBe(INBOX);
    expect(server.lines.join('\n')).not.toContain(mailedCode(email));
    expect((await server.call('GET /auth/options')).body.codeDelivery).toBe('mail');
  });

  it('says so when the mail cannot be sent', async () => {
    mail.refusing = true;
    const answer = await server.call('POST /auth/code/request', { email: newEmail() });
    mail.refusing = false;
    expect([answer.status, answer.body.error.code]).toEqual([503, 'mail_failed']);
  });

  it('counts no failed send against an address, and spoils no code that arrived', async () => {
    const email = newEmail();
    const ask = async () => (await server.call('POST /auth/code/request', { email })).status;
    await ask();
    mail.refusing = true;
    for (let tries = 0; tries < 11; tries++) expect(await ask()).toBe(503);
    mail.refusing = false;
    const verified = await server.call('POST /auth/code/verify', {
      email,
      code: mailedCode(email),
    });
    expect([verified.status, await ask()]).toEqual([200, 200]);
  });

  it("gives up on a mail server that hangs after its greeting, inside the app's 15 s", async () => {
    mail.hanging = true;
    const answer = await server.call('POST /auth/code/request', { email: newEmail() });
    mail.hanging = false;
    expect([answer.status, answer.body.error.code]).toEqual([503, 'mail_failed']);
  }, 15_000);

  it('takes the whole mail, pasted, as its code', async () => {
    const email = newEmail();
    await server.call('POST /auth/code/request', { email });
    const code = mail.mailsTo(email)[0].text;
    expect((await server.call('POST /auth/code/verify', { email, code })).status).toBe(200);
  });
});

describe('contact', () => {
  it('stores one row and sends one mail, however often and by whichever route it is retried', async () => {
    const ada = await signIn();
    const message = { id: 'm1', subject: 'Sled', body: 'Is it included?' };
    const answers = await Promise.all([1, 2, 3].map(() => ada.call('POST /support', message)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    await mailed(ada, 1);
    await ada.push([change('supportMessage', { ...message, updatedAt: new Date().toISOString() })]);
    await ada.call('POST /support', message);
    // A later message shows that the queue has been worked through since the retries.
    await ada.push([change('supportMessage', { subject: 'Written offline' })]);
    await mailed(ada, 2);

    expect(mailsFrom(ada).map(({ subject }) => subject)).toEqual(['Sled', 'Written offline']);
    expect(await rowsOf(ada)).toHaveLength(2);
    expect((await ada.pull()).changes).toHaveLength(2);
  });

  it("does not let one athlete's id swallow another's message", async () => {
    const [ada, bo] = [await signIn(), await signIn()];
    for (const athlete of [ada, bo]) {
      await athlete.call('POST /support', { id: 'same', subject: 'Hello', body: athlete.email });
      await mailed(athlete, 1);
      expect(mailsFrom(athlete)[0].text.startsWith(athlete.email)).toBe(true);
    }
  });

  it('mails markup, quotes, emoji and line breaks as text', async () => {
    const ada = await signIn();
    const body = '<b>"Wall balls"</b> 🏋️\n.\nIt\'s 100%\0';
    await ada.call('POST /support', { id: 'm', subject: 'Größe\r\nBcc: other@example.org', body });
    await mailed(ada, 1);
    const [sent] = mailsFrom(ada);
    expect(sent.html).toBe(false);
    expect(sent.subject).toBe('Größe Bcc: other@example.org');
    expect(sent.text).toContain('<b>"Wall balls"</b> 🏋️\n.\nIt\'s 100%\uFFFD');
    expect(mail.mailsTo('other@example.org')).toEqual([]);
  });

  it('keeps a message while the mail server is down, and sends it later', async () => {
    const ada = await signIn();
    mail.refusing = true;
    const answer = await ada.call('POST /support', { id: 'm', subject: 'Later', body: 'Hello' });
    expect(answer.status).toBe(200);
    await vi.waitFor(() => expect(server.lines.join()).toContain('will be tried again'), PATIENCE);
    mail.refusing = false;
    await server.sql(`update support_messages set next_try_at = now()`);
    await server.restart();
    await mailed(ada, 1);
    expect(mailsFrom(ada)).toHaveLength(1);
  });

  it('holds back what is over 20 mails an hour from one account, and loses none', async () => {
    const ada = await signIn();
    await ada.push(Array.from({ length: 22 }, () => change('supportMessage')));
    await vi.waitFor(async () => {
      expect(await rowsOf(ada, 'next_try_at > now()')).toHaveLength(22);
    }, PATIENCE);
    await mailed(ada, 20);
    await server.restart();
    expect(mailsFrom(ada)).toHaveLength(20);
    await server.sql('delete from rate_limits; update support_messages set next_try_at = now()');
    await server.restart();
    await mailed(ada, 22);
  });

  it.each([
    [{ subject: '  ' }, 'Give your message a subject.'],
    [{ body: 'a'.repeat(5001) }, 'Keep the message to 5000 characters.'],
  ])('refuses a message that is empty or too long', async (fields, message) => {
    const ada = await signIn();
    const answer = await ada.call('POST /support', { id: 'm', subject: 'a', body: 'b', ...fields });
    expect([answer.status, answer.body.error.message]).toEqual([400, message]);
  });
});

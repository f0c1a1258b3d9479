import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { caller, printedCode } from './support/caller';
import { newEmail, startTestServer } from './support/testServer';

let server;
let clients = 0;

beforeAll(async () => {
  server = await startTestServer({ TRUSTED_PROXIES: '127.0.0.1', SIGN_IN_LIMIT_PER_CLIENT: '40' });
});
afterAll(() => server.close());

/** Someone at the sign-in screen, behind the proxy, on a network of their own unless one is given. */
function visitor(email = newEmail(), network = `198.51.100.${++clients}`) {
  const call = caller(() => server.url, { 'x-forwarded-for': network });
  const ask = () => call('POST /auth/code/request', { email });
  const verify = (code) => call('POST /auth/code/verify', { email, code });
  const code = () => printedCode(server.lines, email);
  const guessWrong = () => verify(code() === '000000' ? '000001' : '000000');
  return { email, call, ask, verify, code, guessWrong };
}

async function repeat(times, action) {
  const statuses = [];
  for (let count = 0; count < times; count++) statuses.push((await action()).status);
  return statuses;
}

const passTime = (table, interval) =>
  server.sql(`update ${table} set expires_at = expires_at - interval '${interval}'`);

describe('signing in with a code', () => {
  it('takes capitals, a trailing space and a pasted code as the same account', async () => {
    const first = await server.signIn('ada@example.com');
    await server.call('POST /auth/code/request', { email: 'Ada@Example.COM ' });
    const code = printedCode(server.lines, 'ada@example.com');
    const { body } = await server.call('POST /auth/code/verify', {
      email: ' ADA@example.com',
      code: ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`,
    });
    expect(body.userId).toBe(first.userId);
    expect(body.token).not.toBe(first.token);
  });

  it('answers alike for known and unknown addresses, and never with the code', async () => {
    const known = await visitor((await server.signIn()).email).ask();
    const unknown = await visitor().ask();
    expect([known.status, known.body]).toEqual([200, { codeDelivery: 'terminal' }]);
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  it('says what is wrong with an address', async () => {
    expect((await visitor('ada@').ask()).body.error).toEqual({
      code: 'invalid_request',
      message: 'Enter an email address, like name@example.com.',
    });
  });

  it('gives one session for a code, even when it is sent several times at once', async () => {
    const ada = visitor();
    await ada.ask();
    const answers = await Promise.all([1, 2, 3, 4].map(() => ada.verify(ada.code())));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  it('takes a code that arrived before two more were asked for, and then none of them', async () => {
    const ada = visitor();
    await ada.ask();
    const first = ada.code();
    await repeat(2, ada.ask);
    expect((await ada.verify(first)).status).toBe(200);
    expect((await ada.verify(ada.code())).status).toBe(400);
  });

  it('counts a wrong guess at three codes as three of the 30 a day', async () => {
    const ada = visitor();
    for (let round = 0; round < 2; round++) {
      await repeat(4, ada.ask);
      await repeat(5, ada.guessWrong);
    }
    await passTime('rate_limits', '1 hour');
    expect((await ada.guessWrong()).status).toBe(429);
  });

  it('lets the attempt whose reply was lost send its code again, and no other', async () => {
    const { email, call, ask, code } = visitor();
    await ask();
    const statusAs = async (attempt) =>
      (await call('POST /auth/code/verify', { email, code: code(), attempt })).status;
    const [mine, other] = ['m'.repeat(36), 'o'.repeat(36)];
    const statuses = [];
    for (const attempt of [mine, other, undefined, mine]) statuses.push(await statusAs(attempt));
    expect(statuses).toEqual([200, 400, 400, 200]);
  });

  it.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '０１２３４５６７８９'])(
    'reads the digits %s',
    async (digits) => {
      const ada = visitor();
      await ada.ask();
      const typed = ada.code().replace(/\d/g, (digit) => digits[digit]);
      expect((await ada.verify(typed)).status).toBe(200);
    },
  );

  it("does not take one address's code for another", async () => {
    const [ada, bo] = [visitor(), visitor()];
    await ada.ask();
    expect((await bo.verify(ada.code())).body.error.code).toBe('invalid_code');
  });

  it.each([
    ['9 minutes', 200],
    ['10 minutes', 400],
  ])('after %s a code answers %i', async (age, status) => {
    const ada = visitor();
    await ada.ask();
    await passTime('sign_in_codes', age);
    expect((await ada.verify(ada.code())).status).toBe(status);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code answers %i', async (tries, status) => {
    const ada = visitor();
    await ada.ask();
    await Promise.all(Array.from({ length: tries }, ada.guessWrong));
    expect((await ada.verify(ada.code())).status).toBe(status);
  });

  it('keeps neither codes nor tokens as they are', async () => {
    const ada = visitor();
    await ada.ask();
    const [row] = await server.sql(`select * from sign_in_codes where email = '${ada.email}'`);
    expect(row.code_hash).toHaveLength(43);
    expect(JSON.stringify({ ...row, email: '' })).not.toContain(ada.code());
    const { token } = (await ada.verify(ada.code())).body;
    expect(JSON.stringify(await server.sql('select * from sessions'))).not.toContain(token);
  });
});

describe('sign-in limits', () => {
  it('allow an address 10 wrong codes an hour, which a resend and a restart do not reset', async () => {
    const ada = visitor();
    for (const tries of [4, 4, 2]) {
      await ada.ask();
      expect(await repeat(tries, ada.guessWrong)).toEqual(Array(tries).fill(400));
    }
    await server.restart();
    await ada.ask();
    const refused = await visitor(ada.email).verify(ada.code());
    expect([refused.status, refused.body.error.code]).toEqual([429, 'rate_limited']);
    expect(refused.body.error.message).toMatch(/^Too many tries\. Try again in (59|60) minutes\.$/);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3400);

    await passTime('rate_limits', '1 hour');
    expect((await ada.verify(ada.code())).status).toBe(200);
  });

  it('allow an address 30 wrong codes a day', async () => {
    const ada = visitor();
    for (let hour = 0; hour < 3; hour++) {
      expect(await repeat(10, ada.guessWrong)).toEqual(Array(10).fill(400));
      await passTime('rate_limits', '1 hour');
    }
    expect((await ada.guessWrong()).body.error.message).toContain('21 hours');
  });

  it('allow an address 10 codes an hour, and the last one still works', async () => {
    const ada = visitor();
    expect(await repeat(11, ada.ask)).toEqual([...Array(10).fill(200), 429]);
    expect((await ada.verify(ada.code())).status).toBe(200);
  });

  it('do not count a right code as a wrong one', async () => {
    const ada = visitor();
    await repeat(9, ada.guessWrong);
    for (let device = 0; device < 3; device++) {
      await ada.ask();
      expect((await ada.verify(ada.code())).status).toBe(200);
    }
  });

  it('count a client over all the addresses it asks for, and an IPv6 network as one client', async () => {
    let host = 0;
    const statuses = await repeat(41, () => visitor(newEmail(), `2001:db8:0:1::${++host}`).ask());
    expect(statuses).toEqual([...Array(40).fill(200), 429]);
    expect((await visitor(newEmail(), '2001:db8:0:2::1').ask()).status).toBe(200);
  });

  it('ignore X-Forwarded-For unless a proxy is trusted', async () => {
    await server.sql('delete from rate_limits');
    await server.restart({ TRUSTED_PROXIES: '', SIGN_IN_LIMIT_PER_CLIENT: '2' });
    expect(await repeat(3, () => visitor().ask())).toEqual([200, 200, 429]);
  });
});

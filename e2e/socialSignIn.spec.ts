import { OAuth2Server } from 'oauth2-mock-server';
import { createAccount, freshEmail } from './support/account';
import { type AppServer, startAppServer } from './support/appServer';
import { expect, test } from './support/fixtures';
import { button, pushWorkout, THREE_RUNS } from './support/training';

test.describe.configure({ mode: 'default' });

const provider = new OAuth2Server();
let withGoogle: AppServer;

const providerSignsAs = (claims: object) =>
  provider.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, claims));

test.beforeAll(async () => {
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  withGoogle = await startAppServer({
    OIDC_GOOGLE_ISSUER: provider.issuer.url,
    OIDC_GOOGLE_CLIENT_ID: 'our-app',
    OIDC_GOOGLE_CLIENT_SECRET: 'secret',
  });
});
test.afterEach(() => void provider.service.removeAllListeners());
test.afterAll(async () => {
  await withGoogle.stop();
  await provider.stop();
});

test('social sign-in joins the account with that address, and follows the link that was opened', async ({
  page,
}) => {
  const account = await createAccount(withGoogle);
  await pushWorkout(account, THREE_RUNS);
  providerSignsAs({ sub: 'sam', email: account.email, email_verified: true });
  await page.goto(`${withGoogle.url}/workout/workout`);
  await expect(button(page, /Continue with/)).toHaveText(['Continue with Google']);
  await button(page, 'Continue with Google').click();
  await expect(page.getByRole('heading', { name: 'Test piece' })).toBeVisible();
  await expect(page).toHaveURL(`${withGoogle.url}/workout/workout`);
});

test('an address that the provider has not verified is refused, and the screen says why', async ({
  page,
}) => {
  providerSignsAs({ sub: 'unverified', email: freshEmail(), email_verified: false });
  await page.goto(withGoogle.url);
  await button(page, 'Continue with Google').click();
  await expect(page.getByRole('alert')).toContainText('not verified');
  await expect(button(page, 'Send code')).toBeVisible();
});

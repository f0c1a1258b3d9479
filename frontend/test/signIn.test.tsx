import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { press, signInOnScreen } from './support/athlete';
import { EMAIL, passTime, renderApp } from './support/renderApp';

const typeEmail = (text: string) => fireEvent.changeText(screen.getByLabelText('Email'), text);
const typeCode = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);

test('says where the code appears, and that the app is not affiliated with HYROX', async () => {
  await renderApp({ signedIn: false });
  expect(screen.getByText(/not affiliated with or endorsed by HYROX/)).toBeOnTheScreen();
  expect(screen.getByText(/printed in its terminal/)).toBeOnTheScreen();
  expect(screen.queryByText(/Continue with/)).toBeNull();
});

test('capitals and spaces in the email and the code reach the same account', async () => {
  const { api } = await renderApp({ signedIn: false });
  typeEmail('Sam@Example.TEST ');
  await press('Send code');
  const code = api.codes.get(EMAIL);
  typeCode(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await press('Sign in');
  await passTime();
  expect(screen).toHavePathname('/');
});

test('a new account goes to onboarding', async () => {
  const { api } = await renderApp({ signedIn: false });
  await signInOnScreen(api, 'new@example.test');
  expect(screen).toHavePathname('/onboarding');
});

test('a mistyped email and a wrong code are each named beside their field', async () => {
  const { api } = await renderApp({ signedIn: false });
  typeEmail('sam');
  await press('Send code');
  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.requests).not.toContain('POST /auth/code/request');

  typeEmail(EMAIL);
  await press('Send code');
  typeCode('000000');
  await press('Sign in');
  expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/sign-in');
});

test('a slow server shows progress, times out after 15 s, and can be tried again', async () => {
  const { api } = await renderApp({ signedIn: false });
  api.delayMs = 60_000;
  typeEmail(EMAIL);
  await press('Send code');
  await passTime(14_000);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
  await passTime(1000);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();

  api.delayMs = 0;
  await press('Try again');
  expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
});

test.each([
  ['offline', /Can’t reach the server/],
  ['failing', /server is unavailable/],
] as const)('with the server %s, the screen says so and keeps the email', async (network, text) => {
  const { api } = await renderApp({ signedIn: false });
  api.network = network;
  typeEmail(EMAIL);
  await press('Send code');
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('a signed-in athlete starts on Today with no connection', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await app.relaunch();
  expect(screen).toHavePathname('/');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

async function askForCode() {
  const app = await renderApp({ signedIn: false });
  typeEmail(EMAIL);
  await press('Send code');
  return { ...app, code: app.api.codes.get(EMAIL) };
}

async function expectSignInWith(typed: string) {
  typeCode(typed);
  await press(/^(Sign in|Try again)$/);
  await passTime();
  expect(screen).toHavePathname('/');
}

test('the code step outlasts the app being closed, and takes the pasted mail', async () => {
  const { code, relaunch } = await askForCode();
  await relaunch();
  await expectSignInWith(`Your sign-in code is ${code}\n\nIt works once, for 10 minutes.`);
});

test('a code in Persian digits works again after its reply was lost', async () => {
  const { api, code } = await askForCode();
  const typed = code.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);
  api.network = 'losing_replies';
  typeCode(typed);
  await press('Sign in');
  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
  api.network = 'up';
  await expectSignInWith(typed);
});

test('the privacy page opens before signing in', async () => {
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ signedIn: false });
  await press('Privacy');
  expect(opened).toHaveBeenCalledWith(expect.stringMatching(/^http.*\/privacy$/));
});

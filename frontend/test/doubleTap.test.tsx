import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { planRecords } from '../../domain/test/support/livedPlan';
import { smallPlan } from '../../domain/test/support/smallPlan';
import { press } from './support/athlete';
import { passTime, renderApp } from './support/renderApp';

/** The second tap lands before the device has finished the first one's write. */
async function doubleTap(name: string) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await passTime();
}

describe('a double tap', () => {
  it('on Skip leaves an Undo that brings the session back', async () => {
    const records = planRecords(smallPlan());
    const app = await renderApp({ now: '2027-03-03T09:00:00', records });
    const status = () => app.stored('planSession').find(({ id }) => id === 'wed1').status;
    await doubleTap('Skip');
    expect(status()).toBe('skipped');
    await press('Undo');
    expect(status()).toBe('upcoming');
  });

  it('on Save goes back one screen, not two', async () => {
    await renderApp();
    act(() => router.push('/settings'));
    await passTime();
    act(() => router.push('/settings/profile'));
    await passTime();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Samira');
    await doubleTap('Save');
    expect(screen).toHavePathname('/settings');
  });
});

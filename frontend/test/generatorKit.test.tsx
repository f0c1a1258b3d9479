import { withKitRemoved, withKitSaved } from '@hyrox/domain/athlete/kitChanges';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useDraft } from '@/store/draft';
import { editProfile } from '@/store/profile';
import { press } from './support/athlete';
import { passTime, renderApp } from './support/renderApp';

const HOME = { id: 'home', name: 'Home', equipment: ['running_space'], weightsKg: {} };
const CLUB = { id: 'club', name: 'Club', equipment: ['rower', 'kettlebell'], weightsKg: {} };

async function pickClub() {
  await renderApp({ path: '/generate', profile: { kits: [HOME, CLUB] } });
  fireEvent.press(screen.getByRole('radio', { name: 'Club' }));
  await passTime();
}

async function equipmentUsedAfter(edit) {
  await act(() => editProfile(edit));
  await passTime();
  await press('Generate');
  return useDraft.getState().draft.asked.kit.equipment;
}

describe('the kit picked on Generate', () => {
  it('follows an edit made in Settings', async () => {
    await pickClub();
    const withoutRower = { ...CLUB, equipment: ['kettlebell'] };
    const used = await equipmentUsedAfter((own) => withKitSaved(own, withoutRower, false));
    expect(used).toEqual(['kettlebell']);
  });

  it('gives way to today’s kit once it is removed', async () => {
    await pickClub();
    const used = await equipmentUsedAfter((own) => withKitRemoved(own, 'club'));
    expect(used).toEqual(['running_space']);
  });

  it('keeps a change for this workout when the rest of the profile changes', async () => {
    await pickClub();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Rower' }));
    const used = await equipmentUsedAfter((own) => ({ ...own, displayName: 'Samira' }));
    expect(used).toEqual(['kettlebell']);
  });
});

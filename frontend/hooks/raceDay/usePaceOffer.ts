import { type PaceZones, paceZones, zonesOf } from '@hyrox/domain/athlete/paces';
import { type PaceOffer, withFiveKmSec } from '@hyrox/domain/learning/paceOffer';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { editProfile } from '@/store/profile';
import { attempt, toast } from '@/utils/feedback';
import { useProfile } from '@/hooks/profile/useProfile';

export interface PaceOfferState {
  offer?: PaceOffer & { from: PaceZones; to: PaceZones };
  units: Units;
  accept: () => Promise<unknown>;
  decline: () => Promise<unknown>;
}

export function usePaceOffer(): PaceOfferState {
  const profile = useProfile();
  const { paceOffer, units } = profile;
  return {
    units,
    offer: paceOffer && {
      ...paceOffer,
      from: zonesOf(profile),
      to: paceZones(paceOffer.fiveKmSec),
    },
    accept: () =>
      attempt(async () => {
        if (!paceOffer) return;
        await editProfile((own) => withFiveKmSec(own, paceOffer.fiveKmSec));
        toast('Your coming sessions use the new paces.');
      }),
    decline: () => attempt(() => editProfile((own) => ({ ...own, paceOffer: undefined }))),
  };
}

import { type Partner } from '@hyrox/domain/model/profile';
import { LEVELS, SEXES } from '@hyrox/domain/model/vocabulary';
import { type ReactElement } from 'react';
import { Labelled } from '@/components/ui/Labelled';
import { optionsOf } from '@/components/ui/options';
import { Segments } from '@/components/ui/Segments';
import { type ProfileFields } from '@/hooks/profile/useProfileDraft';
import { FiveKmField } from './RunningQuestions';

const PARTNER_SEXES = optionsOf(SEXES, { women: 'A woman', men: 'A man' });

type Props = ProfileFields & {
  /** The plan under way is for a mixed team, though the partner may not be described yet. */
  isMixed?: boolean;
};

/** Until they are described, a partner is taken to be like the athlete. */
export function PartnerQuestions({ draft, change, errors, isMixed }: Props): ReactElement {
  const otherSex = draft.sex === 'men' ? 'women' : 'men';
  const { sex, level } = draft.partner ?? {
    sex: isMixed ? otherSex : draft.sex,
    level: draft.level,
  };
  const set = (fields: Partial<Partner>): void =>
    change((own) => ({ ...own, partner: { sex, level, ...own.partner, ...fields } }));
  return (
    <>
      <Labelled
        label="Your partner is"
        hint={sex === draft.sex ? undefined : 'You race as a mixed team, at the mixed loads.'}
      >
        <Segments
          label="Your partner is"
          options={PARTNER_SEXES}
          value={sex}
          onChange={(chosen) => set({ sex: chosen })}
        />
      </Labelled>
      <Labelled label="Partner’s level" hint="Each station is divided by who is better at it.">
        <Segments
          label="Partner’s level"
          options={optionsOf(LEVELS)}
          value={level}
          onChange={(chosen) => set({ level: chosen })}
        />
      </Labelled>
      <FiveKmField
        label="Partner’s 5 km time"
        hint="You run every kilometre together, at the slower one’s pace."
        value={draft.partner?.fiveKmSec}
        error={errors.partner}
        onChange={(fiveKmSec) => set({ fiveKmSec })}
      />
    </>
  );
}

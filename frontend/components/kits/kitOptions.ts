import { kitsOf } from '@hyrox/domain/athlete/kits';
import { type Kit, type Profile } from '@hyrox/domain/model/profile';
import { type Option } from '@/components/ui/options';

/** `offered` go in front of the athlete's own kits, unless they are among them already. */
export function kitOptions(profile: Profile, offered: readonly Kit[] = []): Option<string>[] {
  const own = kitsOf(profile);
  const others = offered.filter(({ id }) => !own.some((kit) => kit.id === id));
  return [...others, ...own].map(({ id, name }) => ({ value: id, label: name }));
}

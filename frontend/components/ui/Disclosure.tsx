import { type ReactElement, type ReactNode, useState } from 'react';
import { SURFACES } from './Card';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

interface Props {
  title: string;
  /** A line on what is inside, shown open or closed. */
  summary?: string;
  initiallyOpen?: boolean;
  children: ReactNode;
}

/** A card that is folded away until wanted. Its content is mounted only while open. */
export function Disclosure({
  title,
  summary,
  initiallyOpen = false,
  children,
}: Props): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <View className={SURFACES.card}>
      <Tap
        aria-label={summary ? `${title}, ${summary}` : title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-70"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          {summary ? <Text variant="small">{summary}</Text> : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
      </Tap>
      {open && <View className="gap-3 px-3.5 pb-4">{children}</View>}
    </View>
  );
}

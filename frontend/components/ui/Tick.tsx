import { type ReactElement } from 'react';
import { Appear } from './Appear';
import { Icon } from './Icon';
import { View } from './View';

const SIZES = {
  small: { box: 'h-7 w-7', lip: '', iconPx: 16 },
  regular: { box: 'h-9 w-9', lip: '', iconPx: 20 },
  large: { box: 'h-20 w-20', lip: 'border-b-6', iconPx: 40 },
} as const;

interface Props {
  done?: boolean;
  size?: keyof typeof SIZES;
}

/** A lime disc with a tick, or the empty ring that waits for one. The row around it says which. */
export function Tick({ done = true, size = 'small' }: Props): ReactElement {
  const { box, lip, iconPx } = SIZES[size];
  if (!done) return <View className={`rounded-full border-2 border-outline ${box}`} />;
  return (
    <Appear motion="grow">
      <View
        className={`items-center justify-center rounded-full border-2 border-lime-rim bg-lime ${box} ${lip && `${lip} border-b-lime-lip`}`}
      >
        <Icon name="checkmark" size={iconPx} color="on-lime" />
      </View>
    </Appear>
  );
}

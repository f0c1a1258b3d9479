import { type ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Key, TONE_ON } from './Key';
import { Text } from './Text';

interface Props {
  label: string;
  spokenLabel?: string;
  onPress: () => unknown;
  /** Leave it out for a chip that acts rather than selects. */
  selected?: boolean;
  /** One of a group in which only one can be selected. */
  exclusive?: boolean;
  icon?: IconName;
  disabled?: boolean;
  /** A second tap means something, however quick. */
  repeats?: boolean;
}

export function Chip({
  label,
  spokenLabel,
  onPress,
  selected,
  exclusive = false,
  icon,
  disabled = false,
  repeats,
}: Props): ReactElement {
  const choiceRole = exclusive ? 'radio' : 'checkbox';
  // A screenful of ticked chips in lime would drown the main action.
  const chosenFace = exclusive ? 'lime' : 'tint';
  const face = selected ? chosenFace : 'raised';
  return (
    <Key
      role={selected === undefined ? 'button' : choiceRole}
      label={spokenLabel ?? label}
      aria-checked={selected}
      face={face}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className="max-w-full"
      faceClassName="flex-row gap-1 px-2.5 py-1"
    >
      {icon && <Icon name={icon} size={16} color={selected ? TONE_ON[face] : 'accent'} />}
      <Text variant="smallStrong" tone={TONE_ON[face]} className="shrink">
        {label}
      </Text>
    </Key>
  );
}

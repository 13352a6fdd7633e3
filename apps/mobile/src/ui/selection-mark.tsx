import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from './icon';

/** Ends a ListRow that is a radio or a checkbox. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      source={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'accent' : 'outline'}
      size={26}
    />
  );
}

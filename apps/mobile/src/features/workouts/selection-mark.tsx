import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      source={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'accent' : 'outline'}
      size={26}
    />
  );
}

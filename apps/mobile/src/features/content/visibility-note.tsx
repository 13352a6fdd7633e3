import type { Visibility } from '@runclub/domain/content';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const NOTES = {
  underReview: 'Awaiting review. Only you can see this.',
  hidden: 'Hidden by a coach. Only you can see this.',
};

/** Tells an author that others do not see their content. */
export function VisibilityNote({ visibility }: { visibility: Visibility }): ReactNode {
  if (visibility === 'visible' || visibility === 'deleted') return null;
  return (
    <Row>
      <Icon source={EyeOff} color="warning" size={16} />
      <Text variant="label" color="warning">
        {NOTES[visibility]}
      </Text>
    </Row>
  );
}

import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Says whose screen this is, for a guardian or a coach who opens it for several athletes. */
export function AthleteHeading({ name, detail }: { name: string; detail: string }): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column fill>
        <Text variant="section">{name}</Text>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

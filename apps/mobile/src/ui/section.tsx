import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { space } from './theme';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="md" style={{ marginTop: space.sm }}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

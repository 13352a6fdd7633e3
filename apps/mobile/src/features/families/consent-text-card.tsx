import type { ConsentText } from '@runclub/contract/features/families';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

export function ConsentTextCard({ consentText }: { consentText: ConsentText }): ReactNode {
  return (
    <Card gap="sm">
      <Text variant="label" color="muted">
        Consent text, version {consentText.version}
      </Text>
      <Text variant="detail">{consentText.body}</Text>
    </Card>
  );
}

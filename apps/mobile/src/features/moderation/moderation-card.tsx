import type { ModerationItem } from '@runclub/contract/features/moderation';
import { formatCount } from '@runclub/domain/text';
import Flag from 'lucide-react-native/icons/flag';
import type { PropsWithChildren, ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { Card, Divider } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Byline } from '../content/byline';
import { PhotoGrid } from '../wall/photo-grid';

function describeLocation({ type, practiceTitle }: ModerationItem): string {
  return type === 'message' ? `Chat: ${practiceTitle}` : `Wall ${type}`;
}

function ReasonList({ reasons }: { reasons: string[] }): ReactNode {
  return (
    <Column gap="xs">
      <Row>
        <Icon source={Flag} color="danger" size={16} />
        <Text variant="label" color="danger">
          {formatCount(reasons.length, 'report')}
        </Text>
      </Row>
      {[...new Set(reasons)].map((reason) => {
        const count = reasons.filter((other) => other === reason).length;
        return (
          <Text key={reason} variant="detail">
            {count > 1 ? `${reason} (${count})` : reason}
          </Text>
        );
      })}
    </Column>
  );
}

/** `children` are the actions. Links in the text are inert, because reported ones may be harmful. */
export function ModerationCard({
  item,
  children,
}: PropsWithChildren<{ item: ModerationItem }>): ReactNode {
  const { author, rosterName, text, photos, reasons } = item;
  return (
    <Card>
      <Row wrap>
        <Badge label={describeLocation(item)} />
        {item.visibility === 'underReview' && (
          <Badge tone="warning" label="Hidden until reviewed" />
        )}
        {item.visibility === 'deleted' && <Badge tone="warning" label="Deleted by the author" />}
        {item.isAuthorSuspended && <Badge tone="danger" label="Author suspended" />}
      </Row>
      <Byline content={{ ...item, author: { ...author, name: rosterName } }} />
      {author.name !== rosterName && (
        <Text variant="detail" color="muted">
          Writes as “{author.name}”
        </Text>
      )}
      {text ? <Text selectable>{text}</Text> : null}
      <PhotoGrid photos={photos} />
      <Divider />
      {reasons.length > 0 && <ReasonList reasons={reasons} />}
      {children}
    </Card>
  );
}

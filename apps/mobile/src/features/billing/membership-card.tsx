import type { MembershipDetail } from '@runclub/contract/features/billing';
import type { CalendarDate } from '@runclub/domain/calendar';
import { formatDate, formatDay } from '@runclub/domain/date-format';
import { type Plan, PLAN_LABELS } from '@runclub/domain/membership';
import { formatPrice } from '@runclub/domain/payment';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { Card, Divider } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { StatusBadge } from './status-badge';

export const PLAN_COVERAGE: Record<Plan, string> = {
  full: 'One adult and their children',
  youth: 'Children only',
  trial: 'One free week for the family',
};

function getKeyDate(membership: MembershipDetail): [label: string, date: CalendarDate | null] {
  const { status, renewsOn, pendingChange, trialEndsOn, expiresOn } = membership;
  if (status === 'trial') {
    return trialEndsOn ? ['Free until', trialEndsOn] : ['Book a first practice before', expiresOn];
  }
  if (status === 'pastDue') return ['Due since', renewsOn];
  if (pendingChange) return [pendingChange === 'pause' ? 'Pauses on' : 'Ends on', renewsOn];
  return ['Renews on', status === 'active' ? renewsOn : null];
}

function Fact({ icon, text }: { icon: IconSource; text: string }): ReactNode {
  return (
    <Row gap="md">
      <Icon source={icon} size={18} />
      <Text>{text}</Text>
    </Row>
  );
}

/** Worded for both the member and an admin. */
export function MembershipCard({ membership }: { membership: MembershipDetail }): ReactNode {
  const { plan, status, price, methodLabel, expiresOn } = membership;
  const [dateLabel, date] = getKeyDate(membership);
  return (
    <Card gap="lg">
      <Row justify="space-between">
        <Text variant={date ? 'section' : 'title'}>{PLAN_LABELS[plan]} plan</Text>
        <StatusBadge status={status} />
      </Row>
      {date && (
        <Column>
          <Text variant="detail" color="muted">
            {dateLabel}
          </Text>
          <Text variant="title">{formatDate(date)}</Text>
        </Column>
      )}
      {!date && status === 'active' && (
        <Text color="muted">No renewal date, so nothing falls due in the app.</Text>
      )}
      <Divider />
      <Column gap="sm">
        <Fact icon={UsersRound} text={PLAN_COVERAGE[plan]} />
        {price && <Fact icon={Repeat} text={formatPrice(price)} />}
        {methodLabel && <Fact icon={CreditCard} text={methodLabel} />}
        {status === 'pastDue' && expiresOn && (
          <Fact icon={Hourglass} text={`Expires on ${formatDay(expiresOn)} if unpaid`} />
        )}
      </Column>
    </Card>
  );
}

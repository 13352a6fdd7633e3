import { useNavigation } from '@react-navigation/native';
import type { MemberSummary } from '@runclub/contract/features/members';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { type ColorName, useIsWideWindow } from '../../ui/theme';
import { StatusBadge } from '../billing/status-badge';
import { describeAccount, describeNextDate, describeRoleAndPlan } from './member-text';

function getAccountColor({ isClaimed, suspensionReason }: MemberSummary): ColorName {
  if (suspensionReason !== null) return 'danger';
  return isClaimed ? 'muted' : 'warning';
}

/** A phone has room for one fact besides the plan: the one that most needs attention. */
function summarizeMember(member: MemberSummary): string {
  const hasAccountIssue = !member.isClaimed || member.suspensionReason !== null;
  const urgentDate = member.membership?.status === 'active' ? null : describeNextDate(member);
  const fact = hasAccountIssue ? describeAccount(member) : urgentDate;
  return [describeRoleAndPlan(member), fact].filter(Boolean).join(' · ');
}

function MemberColumns({ member }: { member: MemberSummary }): ReactNode {
  const nextDate = describeNextDate(member);
  return (
    <Row gap="md" style={styles.columns}>
      <Column style={styles.textColumn}>
        <Text variant="detail">{describeRoleAndPlan(member)}</Text>
        {nextDate && (
          <Text variant="detail" color="muted">
            {nextDate}
          </Text>
        )}
      </Column>
      <Text variant="detail" color={getAccountColor(member)} style={styles.textColumn}>
        {describeAccount(member)}
      </Text>
      <Column fill align="flex-end">
        {member.membership && <StatusBadge status={member.membership.status} />}
      </Column>
    </Row>
  );
}

export function MemberRow({ member }: { member: MemberSummary }): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWideWindow();
  const badge = member.membership && <StatusBadge status={member.membership.status} />;
  return (
    <ListRow
      title={member.name}
      subtitle={isWide ? member.email : summarizeMember(member)}
      leading={isWide && <Avatar name={member.name} />}
      trailing={isWide ? <MemberColumns member={member} /> : badge}
      onPress={() => navigation.navigate('Member', { memberId: member.id })}
    />
  );
}

const styles = StyleSheet.create({ columns: { flex: 1.5 }, textColumn: { flex: 2 } });

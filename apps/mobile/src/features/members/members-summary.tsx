import { useNavigation } from '@react-navigation/native';
import type { MemberCounts } from '@runclub/contract/features/members';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useFileExport } from '../../backend/use-file-export';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Text } from '../../ui/text';
import { useIsWideWindow } from '../../ui/theme';
import { InviteButton } from './invite-button';

export function MembersSummary({ counts }: { counts: MemberCounts }): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWideWindow();
  const csvExport = useFileExport('exportMembers');
  const memberCount = counts.byFilter.all;
  const claimedCount = memberCount - counts.byFilter.unclaimed;
  const Layout = isWide ? Row : Column;

  return (
    <Card>
      <Layout gap={isWide ? 'xl' : 'md'}>
        <Column gap="sm" fill={isWide}>
          <Text variant="section" role="heading">
            {claimedCount.toLocaleString('en-US')} of {memberCount.toLocaleString('en-US')} claimed
          </Text>
          <Meter label="Accounts claimed" value={claimedCount} max={memberCount} tone="success" />
        </Column>
        <InviteButton counts={counts} />
        <Row gap="none" justify="space-evenly" wrap>
          <Button
            label="Import"
            icon={FileUp}
            variant="plain"
            onPress={() => navigation.navigate('ImportRoster')}
          />
          <Button
            label="Export"
            icon={Download}
            variant="plain"
            isBusy={csvExport.isPending}
            onPress={() => csvExport.mutate({})}
          />
        </Row>
      </Layout>
    </Card>
  );
}

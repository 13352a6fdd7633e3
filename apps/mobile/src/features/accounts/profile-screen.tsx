import { useNavigation } from '@react-navigation/native';
import type { Athlete } from '@runclub/contract/features/accounts';
import { formatRaceTime, type PaceUnit } from '@runclub/domain/paces';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import LogOut from 'lucide-react-native/icons/log-out';
import Phone from 'lucide-react-native/icons/phone';
import Shield from 'lucide-react-native/icons/shield';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Avatar } from '../../ui/avatar';
import { ListCard } from '../../ui/card';
import { Chips } from '../../ui/chips';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { listOptions } from '../../ui/option';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useTrainingAthletes } from '../athletes/athlete-switcher';
import { MembershipRow } from '../billing/membership-row';
import { useSignOut } from './use-sign-out';

const UNIT_OPTIONS = listOptions<PaceUnit>({ km: 'Kilometers', mile: 'Miles' });

function RunningSection({ athlete }: { athlete: Athlete }): ReactNode {
  const navigation = useNavigation();
  const { id: athleteId, raceTime, emergencyPhone } = athlete;
  return (
    <Section title="Running">
      <ListCard>
        <ListRow
          icon={Timer}
          title="Race time"
          subtitle={raceTime ? formatRaceTime(raceTime) : 'Add one to get your paces'}
          onPress={() => navigation.navigate('RaceTime', { athleteId })}
        />
        <ListRow
          icon={Trophy}
          title="Records and history"
          onPress={() => navigation.navigate('AthleteHistory', { athleteId })}
        />
        <ListRow
          icon={Phone}
          title="Emergency phone"
          subtitle={emergencyPhone ?? 'Only coaches see it'}
          onPress={() => navigation.navigate('EmergencyPhone')}
        />
      </ListCard>
    </Section>
  );
}

function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <Section title="Account">
      <ListCard>
        <ListRow
          icon={UserRound}
          title="Display name"
          onPress={() => navigation.navigate('EditName')}
        />
        <ListRow
          icon={Bell}
          title="Notification settings"
          onPress={() => navigation.navigate('NoticeSettings')}
        />
        <ListRow
          icon={CalendarSync}
          title="Calendar"
          onPress={() => navigation.navigate('CalendarFeed')}
        />
        <ListRow
          icon={Ban}
          title="Blocked users"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon={Shield}
          title="Your data"
          subtitle="Download, sign out everywhere, delete account"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow icon={LogOut} title="Sign out" onPress={signOut} trailing={null} />
      </ListCard>
    </Section>
  );
}

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const ownAthlete = useTrainingAthletes().find(({ kind }) => kind === 'self');
  const update = useBackendMutation('updateProfile');

  return (
    <Screen>
      <Row gap="lg">
        <Avatar name={account.displayName} isLarge />
        <Column fill>
          <Text variant="section">{account.displayName}</Text>
          <Text variant="detail" color="muted">
            {account.email}
          </Text>
        </Column>
      </Row>
      <ListCard>
        <ListRow icon={UsersRound} title="Family" onPress={() => navigation.navigate('Family')} />
        <MembershipRow />
      </ListCard>
      {ownAthlete && <RunningSection athlete={ownAthlete} />}
      <Section title="Show paces in">
        <Chips
          label="Show paces in"
          options={UNIT_OPTIONS}
          value={account.paceUnit}
          onChange={(paceUnit) => update.mutate({ paceUnit })}
        />
      </Section>
      <AccountSection />
    </Screen>
  );
}

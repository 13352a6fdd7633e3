import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { formatShortDate } from '@runclub/domain/date-format';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { AthleteHeading } from '../athletes/athlete-heading';
import { ChildLoader, type ChildProps } from './child-loader';
import { ConsentSection } from './consent-section';
import { GuardianSection } from './guardian-section';

function ChildDetails({ child, consentText, query }: ChildProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen query={query}>
      <AthleteHeading name={child.name} detail={`Born ${formatShortDate(child.birthDate)}`} />
      <ListCard>
        <ListRow icon={Phone} title="Emergency phone" subtitle={child.emergencyPhone} />
        <ListRow
          icon={Pencil}
          title="Edit details"
          onPress={() => navigation.navigate('EditChild', { athleteId: child.id })}
        />
      </ListCard>
      <GuardianSection child={child} />
      <ConsentSection child={child} consentText={consentText} />
    </Screen>
  );
}

export function ChildScreen({ route }: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const query = useBackendQuery('getFamily', {});
  return <ChildLoader query={query} athleteId={route.params.athleteId} content={ChildDetails} />;
}

import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

const STEPS = [
  {
    name: 'club',
    title: 'Name your club',
    subtitle: 'And give a contact address',
    screen: 'ClubDetails',
  },
  {
    name: 'prices',
    title: 'Set prices and currency',
    subtitle: 'Skip if you collect dues elsewhere',
    screen: 'Prices',
  },
  {
    name: 'consent',
    title: 'Adapt the consent text',
    subtitle: 'Skip to keep the standard text',
    screen: 'Consent',
  },
  {
    name: 'members',
    title: 'Import your members',
    subtitle: 'From a spreadsheet',
    screen: 'ImportRoster',
  },
  {
    name: 'practice',
    title: 'Create the first practice',
    subtitle: 'One date or a weekly series',
    screen: 'NewPractice',
  },
] as const;

export function SetupChecklist(): ReactNode {
  const navigation = useNavigation();
  const checklist = useBackendQuery('getSetupChecklist', {}).data;
  const dismissal = useBackendMutation('dismissSetupChecklist', {
    successMessage: 'Hidden. Every step is also in the Coach tab.',
  });
  if (!checklist?.isVisible) return null;

  return (
    <Section title="Set up your club">
      <ListCard>
        {STEPS.map(({ name, title, subtitle, screen }) => {
          const isDone = checklist.isDone[name];
          return (
            <ListRow
              key={name}
              title={title}
              titleColor={isDone ? 'muted' : 'text'}
              subtitle={isDone ? 'Done' : subtitle}
              leading={
                <Icon
                  source={isDone ? CircleCheck : Circle}
                  color={isDone ? 'success' : 'outline'}
                  size={24}
                />
              }
              onPress={() => navigation.navigate(screen)}
            />
          );
        })}
        <Button
          label="Hide this list"
          variant="plain"
          isBusy={dismissal.isPending}
          onPress={() => dismissal.mutate({})}
        />
      </ListCard>
    </Section>
  );
}

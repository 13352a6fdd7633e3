import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { PracticeSummary } from '@runclub/contract/features/practices';
import { formatDay } from '@runclub/domain/date-format';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { ListCard } from '../../ui/card';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

function describeAudience(practice: PracticeSummary | undefined): ListRowProps {
  if (!practice) return { title: 'To the whole club', subtitle: 'Members, guardians and coaches' };
  return {
    title: practice.program === 'youth' ? 'To the guardians of those booked' : 'To those booked',
    subtitle: `${practice.title}, ${formatDay(practice.date)} at ${practice.time}`,
  };
}

function AnnouncementForm({ practice }: { practice?: PracticeSummary }): ReactNode {
  const navigation = useNavigation();
  const form = useBackendForm('createAnnouncement', {
    defaultValues: { text: '', practiceId: practice?.id },
    successMessage: 'Announcement sent',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel="Send">
      <ListCard>
        <ListRow icon={Megaphone} {...describeAudience(practice)} />
      </ListCard>
      <TextField
        control={control}
        name="text"
        label="Message"
        hint="Shows on Home, and goes out by push or email. Leave children’s names out."
        multiline
      />
    </FormScreen>
  );
}

function PracticeAnnouncementForm({ practiceId }: { practiceId: string }): ReactNode {
  const query = useBackendQuery('getPractice', { practiceId });
  return query.data ? <AnnouncementForm practice={query.data} /> : <Screen query={query} />;
}

export function NewAnnouncementScreen({
  route,
}: StaticScreenProps<{ practiceId?: string } | undefined>): ReactNode {
  const practiceId = route.params?.practiceId;
  return practiceId ? <PracticeAnnouncementForm practiceId={practiceId} /> : <AnnouncementForm />;
}

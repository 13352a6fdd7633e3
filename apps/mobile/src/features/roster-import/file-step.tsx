import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TableProperties from 'lucide-react-native/icons/table-properties';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PickFileButton } from './pick-file-button';
import type { RosterFile } from './use-roster-preview';

interface FileStepProps {
  onPick: (file: RosterFile) => void;
  /** Says why the previous file has no preview. */
  errorBanner?: ReactNode;
}

export function FileStep({ onPick, errorBanner }: FileStepProps): ReactNode {
  return (
    <Screen footer={<PickFileButton label="Choose a file" variant="primary" onPick={onPick} />}>
      {errorBanner}
      <Text variant="title" role="heading">
        Bring your list as it is
      </Text>
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          title="A .csv or .xlsx file"
          subtitle="From a spreadsheet, a form or a membership system. Up to 20,000 rows and 10 MB."
        />
        <ListRow
          icon={TableProperties}
          title="An email and a name per row"
          subtitle="Plans and renewal dates are read too, in any column order."
        />
        <ListRow
          icon={Eye}
          title="You check it first"
          subtitle="Nothing is saved until you confirm, and you choose when to invite."
        />
        <ListRow
          icon={ShieldCheck}
          title="Safe to repeat"
          subtitle="Importing again never duplicates, removes or reactivates anyone."
        />
      </ListCard>
    </Screen>
  );
}

import type { AttendedPractice } from '@runclub/contract/features/results';
import { formatDate } from '@runclub/domain/date-format';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';

export function AttendedPracticeRow({ practice }: { practice: AttendedPractice }): ReactNode {
  const { title, date, locationText } = practice;
  return <ListRow title={title} subtitle={`${formatDate(date)} · ${locationText}`} />;
}

import { checkReportRange, type DateRange } from '@runclub/domain/report-range';
import { InvalidInput } from '../../http/refusal';

export function assertValidRange(range: DateRange): void {
  const message = checkReportRange(range);
  if (message) throw new InvalidInput({ to: message });
}

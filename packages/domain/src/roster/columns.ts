/** Finds a sheet's header and the column of each field, from titles and from content. */
import { normalizeSearchText } from '../text';
import { cleanCell, isStatusWord, parseEmailCell, parsePlanCell } from './cells';
import type { ColumnMapping, RosterField, SheetRecord } from './roster';

/** Only this many records, from the top, are inspected. */
export const SAMPLE_RECORD_COUNT = 100;

/** Matched against a title's letters, in lower case. An earlier pattern outranks a later one. */
const TITLE_PATTERNS: Record<RosterField, RegExp[]> = {
  email: [/^(your|members?|primary|contact)?e?mail(address)?$/, /^(parent|guardian).*email/],
  name: [
    /^(your|members?|athlete|runner|participant)?(full|firstandlast)?name$/,
    /^(member|athlete|runner|displayname|contactname|nom|nombre)$|your(full)?name$/,
    /^(child|parent|guardian|parentguardian)s?(full)?name$/,
  ],
  firstName: [/^(your|members?)?((first|given)(name)?|forenames?|vorname|prenom)$/],
  lastName: [/^(your|members?)?(last(name)?|familyname|surname|nachname|apellidos?)$/],
  plan: [
    /^(membership)?plan(name|type)?$/,
    /^member(ship)?(level|type|category|tier|option)$/,
    /^(membership|subscription)$|^(which|what).*(plan|membership)/,
    /^(level|type|category|tier)$/,
  ],
  status: [/^member(ship)?status$/, /^(status|(is)?active)$/],
  renewsOn: [
    /^(membership|next)?(renew(s|al)?|expir(y|es|ation))(due)?(date|on|at)?$/,
    /^((paid|valid)(until|through|thru|to)|duedate|(membership)?end(s|date))$/,
  ],
};

export interface SheetColumn {
  index: number;
  /** Empty if the sheet has no header. */
  title: string;
  /** The non-empty cells of the sampled records. */
  values: string[];
}

export interface SheetLayout {
  header: SheetRecord | null;
  /** Excludes empty columns. */
  columns: SheetColumn[];
  mapping: ColumnMapping;
}

/** Drops a remark in parentheses, such as `(required)`. */
function normalizeTitle(title: string): string {
  return normalizeSearchText(cleanCell(title)).replace(/\([^()]*\)|[^a-z]/g, '');
}

export function hasEmailCell(cells: string[]): boolean {
  return cells.some((cell) => parseEmailCell(cleanCell(cell)));
}

function countKnownTitles({ cells }: SheetRecord): number {
  if (hasEmailCell(cells)) return 0;
  const patterns = Object.values(TITLE_PATTERNS).flat();
  return cells
    .map(normalizeTitle)
    .filter((title) => patterns.some((pattern) => pattern.test(title))).length;
}

/** One known title can be a coincidence, so it counts only above the first email address. */
function findHeader(sample: SheetRecord[]): SheetRecord | null {
  const firstEmailLine = sample.find(({ cells }) => hasEmailCell(cells))?.line ?? Infinity;
  return (
    sample.find((record) => countKnownTitles(record) > 1) ??
    sample.find((record) => record.line < firstEmailLine && countKnownTitles(record) === 1) ??
    null
  );
}

/** False for the header, its repetitions, and the title rows above it. */
export function isDataRecord({ line, cells }: SheetRecord, header: SheetRecord | null): boolean {
  if (!header) return true;
  return line < header.line
    ? hasEmailCell(cells)
    : cells.some((cell, index) => cell.trim() !== (header.cells[index] ?? '').trim());
}

function listColumns(header: SheetRecord | null, sample: SheetRecord[]): SheetColumn[] {
  const dataRecords = sample.filter((record) => isDataRecord(record, header));
  const columnCount = Math.max(0, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    title: cleanCell(header?.cells[index]),
    values: dataRecords.map(({ cells }) => cleanCell(cells[index])).filter(Boolean),
  })).filter(({ title, values }) => title !== '' || values.length > 0);
}

function findColumnByTitle(columns: SheetColumn[], field: RosterField): SheetColumn | undefined {
  return TITLE_PATTERNS[field]
    .map((pattern) => columns.find(({ title }) => pattern.test(normalizeTitle(title))))
    .find(Boolean);
}

function matchesMostValues({ values }: SheetColumn, matches: (value: string) => unknown): boolean {
  return values.filter(matches).length > values.length / 2;
}

function findEmailColumn(columns: SheetColumn[]): SheetColumn | undefined {
  const countEmails = ({ values }: SheetColumn): number => values.filter(parseEmailCell).length;
  const candidates = columns
    .filter((column) => countEmails(column) > 0)
    .sort((left, right) => countEmails(right) - countEmails(left));
  return (
    findColumnByTitle(candidates, 'email') ?? candidates[0] ?? findColumnByTitle(columns, 'email')
  );
}

type NameColumns = Partial<Record<'name' | 'firstName' | 'lastName', SheetColumn>>;

function findNameColumnsByTitle(columns: SheetColumn[]): NameColumns {
  return {
    name: findColumnByTitle(columns, 'name'),
    firstName: findColumnByTitle(columns, 'firstName'),
    lastName: findColumnByTitle(columns, 'lastName'),
  };
}

/** The first column of words holds the name. If they are single words, the next one continues it. */
function findNameColumnsByContent(columns: SheetColumn[]): NameColumns {
  const [first, second] = columns.filter((column) =>
    matchesMostValues(column, (value) => /^\p{Letter}{2}[^@]*$/u.test(value)),
  );
  const isSplitName =
    first &&
    second?.index === first.index + 1 &&
    matchesMostValues(first, (value) => !value.includes(' '));
  return isSplitName ? { firstName: first, lastName: second } : { name: first };
}

export function detectLayout(records: SheetRecord[]): SheetLayout {
  const sample = records.slice(0, SAMPLE_RECORD_COUNT);
  const header = findHeader(sample);
  const columns = listColumns(header, sample);

  const email = findEmailColumn(columns);
  const plan =
    findColumnByTitle(columns, 'plan') ??
    columns.find((column) => matchesMostValues(column, parsePlanCell));
  const otherColumns = columns.filter((column) => column !== email && column !== plan);
  const status =
    findColumnByTitle(otherColumns, 'status') ??
    otherColumns.find((column) => matchesMostValues(column, isStatusWord));
  const { name, firstName, lastName } = header
    ? findNameColumnsByTitle(otherColumns)
    : findNameColumnsByContent(otherColumns.filter((column) => column !== status));
  // Content cannot tell a renewal date from a birth date or a joining date.
  const renewsOn = findColumnByTitle(otherColumns, 'renewsOn');

  const mapping = {
    email: email?.index ?? null,
    name: name?.index ?? null,
    firstName: firstName?.index ?? null,
    lastName: lastName?.index ?? null,
    plan: plan?.index ?? null,
    status: status?.index ?? null,
    renewsOn: renewsOn?.index ?? null,
  };
  return { header, columns, mapping };
}

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { test } from '../support/admin-fixture';
import { encodeFile, readRoster } from '../support/roster-files';

const ANA = { email: 'ana@example.com', name: 'Ana Ruiz', plan: 'full' };
const BEN = { email: 'ben@example.com', name: 'Ben Okoro', plan: 'youth' };
const ZOE = { email: 'zoe@example.com', name: 'Zoë O’Neil', plan: 'trial' };

const LEVEL_ANSWERS = [
  { planName: 'Adult Annual', plan: 'full' },
  { planName: 'Junior Family', plan: 'youth' },
];

function expectProblem(line: number, text: string) {
  return { line, message: expect.stringContaining(text) };
}

function buildWorkbook(sheets: Record<string, unknown[][]>) {
  return writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
}

async function encodeWorkbook(sheets: Record<string, unknown[][]>) {
  return encodeFile(await buildWorkbook(sheets), 'Members.XLSX');
}

/** A workbook whose sheet has `xml` appended to its rows. */
async function encodeEditedWorkbook(xml: string) {
  const entries = unzipSync(await buildWorkbook({ Members: [Object.values(ANA)] }));
  const path = 'xl/worksheets/sheet1.xml';
  entries[path] = strToU8(strFromU8(entries[path]).replace('</sheetData>', `${xml}</sheetData>`));
  return encodeFile(zipSync(entries, { level: 1 }), 'members.xlsx');
}

describe('the sample files', () => {
  test.for(['plain.csv', 'no-header.csv', 'spreadsheet.csv'])(
    '%s gives Ana, Ben and Zoë',
    async (fileName, { admin }) => {
      expect(await admin.call('previewRoster', readRoster(fileName))).toMatchObject({
        rows: [ANA, BEN, ZOE],
        problems: [],
      });
    },
  );

  test('a second form response adds nobody', async ({ admin }) => {
    expect(await admin.call('previewRoster', readRoster('form-responses.csv'))).toMatchObject({
      rows: [ANA, BEN, ZOE].map((row) => ({ ...row, renewsOn: null })),
      problems: [expectProblem(5, 'Line 2 is used')],
    });
  });

  test('an unknown membership level is asked about, not guessed', async ({ admin }) => {
    expect(await admin.call('previewRoster', readRoster('membership-export.csv'))).toMatchObject({
      rows: [],
      problems: [
        expectProblem(2, 'which plan “Adult Annual” means'),
        expectProblem(3, 'which plan “Junior Family” means'),
        expectProblem(4, 'Lapsed'),
      ],
      planQuestions: [
        { planName: 'Adult Annual', rowCount: 1 },
        { planName: 'Junior Family', rowCount: 1 },
      ],
    });
  });

  test('a membership export gives joined names and month-first dates', async ({ admin }) => {
    const input = { ...readRoster('membership-export.csv'), planAnswers: LEVEL_ANSWERS };
    expect(await admin.call('previewRoster', input)).toMatchObject({
      rows: [
        { ...ANA, renewsOn: '2027-03-15' },
        { ...BEN, renewsOn: '2027-04-02' },
      ],
      problems: [expectProblem(4, 'Dev Shah is not a current member: the status is “Lapsed”')],
      dateQuestion: null,
    });
  });

  test('a family that shares an address becomes the parent’s entry', async ({ admin }) => {
    expect(await admin.call('previewRoster', readRoster('family.csv'))).toMatchObject({
      rows: [{ email: 'pat@example.com', name: 'Pat Lund', plan: 'full' }],
      problems: [
        expectProblem(2, 'Pat Lund adds Mia Lund under Family, with consent'),
        expectProblem(4, 'Pat Lund adds Leo Lund under Family, with consent'),
        expectProblem(5, 'Sam Ito has no email address'),
        expectProblem(6, '“kim@example” is not an email address'),
      ],
    });
  });

  test('a legacy code page is refused, with the two ways out', async ({ admin }) => {
    await expect(admin.call('previewRoster', readRoster('legacy-code-page.csv'))).rejects.toThrow(
      /not UTF-8.*code page.*“CSV UTF-8”.*\.xlsx/,
    );
  });
});

describe('CSV layouts', () => {
  // prettier-ignore
  const layouts = {
    'a sep= line': 'sep=;\r\nemail;name;plan\r\nana@example.com;Ana Ruiz;full\r\nben@example.com;Ben Okoro;youth',
    'tabs': 'email\tname\tplan\nana@example.com\tAna Ruiz\tfull\nben@example.com\tBen Okoro\tyouth',
    'quotes after a space': 'ana@example.com, "Ana Ruiz", "full"\nben@example.com, "Ben Okoro", "youth"',
    'pipes': 'ana@example.com|Ana|Ruiz|full\nben@example.com|Ben|Okoro|youth',
    'mixed line ends': 'email,name,plan\r\nana@example.com,Ana Ruiz,full\rben@example.com,Ben Okoro,youth\n',
    'a title with commas above semicolons': 'Members, adults, juniors\nemail;name;plan\nana@example.com;Ana Ruiz;full\nben@example.com;Ben Okoro;youth',
    'no header and another column order': '1,full,Ana Ruiz,ana@example.com\n2,youth,Ben Okoro,ben@example.com',
    'a header sorted into the rows': 'ana@example.com,Ana Ruiz,full\nemail,name,plan\nben@example.com,Ben Okoro,youth',
    'numbered rows that are otherwise empty': '#,email,name,plan\n1,ana@example.com,Ana Ruiz,full\n2,,,\n3,ben@example.com,Ben Okoro,youth',
    'plans as people type them': 'email,name,plan\nana@example.com,Ana Ruiz,Full.\nben@example.com,Ben Okoro,Youth membership',
    'a repeated header': 'email,name,plan\nana@example.com,Ana Ruiz,full\nemail,name,plan\nben@example.com,Ben Okoro,youth',
    'Name beside Surname': 'Surname,Name,Email,Plan\nRuiz,Ana,ana@example.com,full\nOkoro,Ben,ben@example.com,youth',
    'an emergency contact first': 'Emergency contact name,Emergency email,Name,Email (required),Plan\nKim,kim@example.com,Ana Ruiz,ana@example.com,full\nSam,sam@example.com,Ben Okoro,ben@example.com,youth',
  };

  test.for(Object.entries(layouts))('reads %s', async ([, csv], { admin }) => {
    expect(await admin.call('previewRoster', encodeFile(csv))).toMatchObject({
      rows: [ANA, BEN],
      problems: [],
    });
  });

  test('a line number counts blank lines and line breaks in cells', async ({ admin }) => {
    const csv = 'email,name,plan,notes\n\nana@example.com,Ana Ruiz,full,"one\ntwo"\n,Sam Ito,full';
    const { problems } = await admin.call('previewRoster', encodeFile(csv));
    expect(problems).toEqual([expectProblem(5, 'Sam Ito')]);
  });

  test('an open quotation mark is refused with its line', async ({ admin }) => {
    const csv = 'email,name,plan\nana@example.com,"Ana Ruiz,full\nben@example.com,Ben Okoro,youth';
    await expect(admin.call('previewRoster', encodeFile(csv))).rejects.toThrow(
      /^Line 2 .*quotation/,
    );
  });

  test.for([
    ['ben@example.com,,youth,', 'has no name'],
    ['ben@example.com,B\ufffdn,youth,', 'damaged letter'],
    ['ben@example.com,Ben O&#39;Neil,youth,', 'web page codes'],
    [`ben@example.com,${'B'.repeat(101)},youth,`, 'longer than 100'],
    ['ben@example.com; kim@example.com,Ben,youth,', 'more than one email address'],
    ['ben@example.com,Ben,youth,2027-02-30', '“2027-02-30” is not a date'],
  ])('leaves out a faulty row, case %$', async ([row, reason], { admin }) => {
    const csv = `email,name,plan,renewal\nana@example.com,Ana Ruiz,full,\n${row}`;
    expect(await admin.call('previewRoster', encodeFile(csv))).toMatchObject({
      rows: [ANA],
      problems: [expectProblem(3, reason)],
    });
  });
});

describe('the admin’s answers', () => {
  const ambiguousFile = encodeFile('email,name,plan,expires\nana@example.com,Ana,full,04/02/2027');

  test('an ambiguous date awaits an answer', async ({ admin }) => {
    expect(await admin.call('previewRoster', ambiguousFile)).toMatchObject({
      rows: [],
      problems: [expectProblem(2, '“04/02/2027” has the month or the day first')],
      dateQuestion: { text: '04/02/2027' },
    });
  });

  test('the chosen date order applies', async ({ admin }) => {
    const { rows } = await admin.call('previewRoster', { ...ambiguousFile, dateOrder: 'dayFirst' });
    expect(rows).toMatchObject([{ renewsOn: '2027-02-04' }]);
  });

  test('spellings of one plan name are asked about once', async ({ admin }) => {
    const csv = 'email,name,plan\nana@example.com,Ana,Senior\nben@example.com,Ben, SENIOR ';
    const { planQuestions } = await admin.call('previewRoster', encodeFile(csv));
    expect(planQuestions).toEqual([{ planName: 'Senior', rowCount: 2 }]);
  });

  test('a file without plans takes the plan that the admin chooses', async ({ admin }) => {
    const { rows } = await admin.call('previewRoster', {
      ...encodeFile('Name,Email\nAna Ruiz,ana@example.com'),
      planAnswers: [{ planName: '', plan: 'full' }],
    });
    expect(rows).toMatchObject([ANA]);
  });

  test('a child’s row waits while the parent’s awaits an answer', async ({ admin }) => {
    const csv = 'email,name,plan\npat@example.com,Mia,youth\npat@example.com,Pat,Senior';
    expect(await admin.call('previewRoster', encodeFile(csv))).toMatchObject({
      rows: [],
      problems: [expectProblem(2, 'needs your answer'), expectProblem(3, '“Senior”')],
    });
  });

  test('a plan name can be left out', async ({ admin }) => {
    const { problems } = await admin.call('previewRoster', {
      ...encodeFile('email,name,plan\nana@example.com,Ana,Volunteer'),
      planAnswers: [{ planName: 'Volunteer', plan: 'skip' }],
    });
    expect(problems).toEqual([expectProblem(2, 'you chose to leave out')]);
  });

  test('a chosen column replaces the detected one', async ({ admin }) => {
    const { rows } = await admin.call('previewRoster', {
      ...encodeFile('Name,Parent,Email,Plan\nMia Ruiz,Ana Ruiz,ana@example.com,full'),
      mapping: { name: 1 },
    });
    expect(rows).toMatchObject([ANA]);
  });

  test('ignoring the status column lets a lapsed member in', async ({ admin }) => {
    const { rows } = await admin.call('previewRoster', {
      ...readRoster('membership-export.csv'),
      planAnswers: LEVEL_ANSWERS,
      mapping: { status: null },
    });
    expect(rows.map(({ name }) => name)).toContain('Dev Shah');
  });
});

describe('workbooks', () => {
  test('the spreadsheet saved as .xlsx gives the same people', async ({ admin }) => {
    const file = await encodeWorkbook({
      Members: [
        ['Riverside Runners, members 2027'],
        [],
        ['PLAN', 'Full Name ', 'E-mail Address'],
        ['Full', 'Ana Ruiz', ' ANA@Example.com '],
        [],
        ['Youth ', 'Ben Okoro', 'ben@example.com'],
        ['TRIAL', 'Zoë O’Neil', 'zoe@example.com'],
      ],
    });
    expect(await admin.call('previewRoster', file)).toMatchObject({
      rows: [ANA, { ...BEN, line: 6 }, ZOE],
      problems: [],
    });
  });

  test('a date cell needs no answer about its order', async ({ admin }) => {
    const file = await encodeWorkbook({
      Members: [
        ['Email', 'Name', 'Plan', 'Renewal date'],
        [...Object.values(ANA), new Date('2027-04-02')],
      ],
    });
    const { rows } = await admin.call('previewRoster', file);
    expect(rows).toMatchObject([{ renewsOn: '2027-04-02' }]);
  });

  const sheets = {
    Budget: [['Cones', 40]],
    Cover: [['Contact', 'hello@example.com']],
    Adults: [Object.values(ANA), Object.values(ZOE)],
    Juniors: [Object.values(BEN)],
  };

  test('the list is found behind other sheets', async ({ admin }) => {
    expect(await admin.call('previewRoster', await encodeWorkbook(sheets))).toMatchObject({
      rows: [ANA, ZOE],
      sheetNames: ['Adults', 'Cover', 'Juniors'],
    });
  });

  test('the admin can choose another sheet', async ({ admin }) => {
    const input = { ...(await encodeWorkbook(sheets)), sheetName: 'Juniors' };
    expect(await admin.call('previewRoster', input)).toMatchObject({ rows: [BEN] });
  });

  test('a workbook that inflates hugely is refused', async ({ admin }) => {
    const file = await encodeEditedWorkbook(' '.repeat(51 * 1024 * 1024));
    await expect(admin.call('previewRoster', file)).rejects.toThrow('too large once unpacked');
  });

  test('a value in the sheet’s far corner does not exhaust the server', async ({ admin }) => {
    const file = await encodeEditedWorkbook('<row r="99999"><c r="XFD99999"><v>1</v></c></row>');
    await expect(admin.call('previewRoster', file)).rejects.toThrow('too large once unpacked');
  });
});

test.for(['', ' '])(
  'line numbers hold through a long CRLF file (padding "%s")',
  async (padding, { admin }) => {
    const file = encodeFile(
      `email,name,plan${padding}${'\r\n'.repeat(40_000)}ana@example.com,Ana,full`,
    );
    expect((await admin.call('previewRoster', file)).rows).toMatchObject([{ line: 40_001 }]);
  },
);

describe('files that are refused whole', () => {
  test.for([
    ['an empty file', encodeFile(''), 'No email addresses'],
    ['a header without rows', encodeFile('email,name,plan\n'), 'No email addresses'],
    ['an old Excel file', encodeFile('data', 'members.xls'), '.xls files can’t be read'],
    ['text named .xlsx', encodeFile('email,name', 'members.xlsx'), 'as an Excel workbook'],
    [
      'another archive named .xlsx',
      encodeFile(zipSync({ 'notes.txt': strToU8('notes') }), 'members.xlsx'),
      'as an Excel workbook',
    ],
  ])('%s', async ([, file, message], { admin }) => {
    await expect(admin.call('previewRoster', file)).rejects.toThrow(message);
  });

  test.for([20_001, 100_000])('%i rows', async (rowCount, { admin }) => {
    const csv = `email,name,plan\n${'ana@example.com,Ana,full\n'.repeat(rowCount)}`;
    await expect(admin.call('previewRoster', encodeFile(csv))).rejects.toThrow('20,000 rows');
  });

  test('a row of a million cells', async ({ admin }) => {
    const file = encodeFile(`email,name\nana@example.com,Ana${','.repeat(1_000_000)}`);
    await expect(admin.call('previewRoster', file)).rejects.toThrow('Line 2 is too long');
  });

  test('more than 10 MB', async ({ admin }) => {
    const file = encodeFile(' '.repeat(10 * 1024 * 1024 + 1));
    await expect(admin.call('previewRoster', file)).rejects.toThrow('over 10 MB');
  });
});

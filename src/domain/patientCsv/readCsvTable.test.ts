import { generatePatientCsv } from '../../../dev/factories/patientCsv';
import { readCsvTable } from './readCsvTable';

const TITLES = ['Nom', 'Prénom', 'Naissance', 'NIR'];
const CELLS = ['Lefèvre', 'Hélène', '14/03/1948', '248036912304549'];
const HEADER = TITLES.join(';');
const ROW = CELLS.join(';');
const CLEAN_TEXT = `${HEADER}\n${ROW}\n`;

const readText = text => readCsvTable(Buffer.from(text), 'utf-8');

test.each([
  ['commas', CLEAN_TEXT.replaceAll(';', ',')],
  ['tabs', CLEAN_TEXT.replaceAll(';', '\t')],
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['mixed line endings', `${HEADER}\r\n${ROW}\r`],
  ['empty rows', `\n${HEADER}\n;;;\n \n${ROW}\n;;;\n`],
  ['a title', `Patients, cabinet du Parc, Gleizé, 2027\n\n${CLEAN_TEXT}`],
  ['a repeated header', `${CLEAN_TEXT}${HEADER}`],
  ['a header sorted below its patients', `${ROW}\n${HEADER}`],
])('a file with %s gives the same table as a clean one', (_, text) => {
  expect(readText(text)).toMatchObject({
    titles: TITLES,
    rows: [{ cells: CELLS }],
  });
});

test('line numbers count titles and empty rows, as a spreadsheet does', () => {
  expect(readText(`Liste\n\n${HEADER}\n\n${ROW}`).rows[0].lineNumber).toBe(5);
});

test('a file without a header keeps its first patient', () => {
  expect(readText(ROW)).toMatchObject({
    titles: ['', '', '', ''],
    rows: [{ cells: CELLS }],
  });
});

test('Windows-1252 gives accents, œ and the typographic apostrophe', () => {
  const bytes = Buffer.from(
    'Nom;Pr\xE9nom\nL\x92H\xF4te-B\x9Cuf;Zo\xE9',
    'latin1',
  );

  expect(readCsvTable(bytes, 'windows-1252').rows[0].cells).toEqual([
    'L’Hôte-Bœuf',
    'Zoé',
  ]);
});

test.each([
  ['latin1', 'utf-8'],
  ['utf8', 'windows-1252'],
])(
  'a header saved in %s and decoded as %s is refused',
  (savedEncoding, encoding) => {
    const bytes = Buffer.from(CLEAN_TEXT, savedEncoding);

    expect(() => readCsvTable(bytes, encoding)).toThrow('fileErrors.garbled');
  },
);

test('an unclosed quote is refused with its line', () => {
  expect(() => readText(`${CLEAN_TEXT}"${ROW}\n${ROW}`)).toThrow(
    expect.objectContaining({
      messageKey: 'dataTransfer:fileErrors.quote',
      values: { lineNumber: 3 },
    }),
  );
});

test.each([
  ['an empty file', '', 'noPatients'],
  ['a header alone', HEADER, 'noPatients'],
  ['an Excel workbook', 'PK\x03\x04\x14\0\x06\0', 'notCsv'],
  ['a header of 201 columns', HEADER + ';'.repeat(197), 'tooManyColumns'],
])('%s is refused', (_, text, expected) => {
  expect(() => readText(text)).toThrow(`fileErrors.${expected}`);
});

test('10,000 rows are read', () => {
  expect(readCsvTable(generatePatientCsv(10_000), 'utf-8').rows).toHaveLength(
    10_000,
  );
});

test('10,001 rows are refused', () => {
  expect(() => readCsvTable(generatePatientCsv(10_001), 'utf-8')).toThrow(
    'fileErrors.tooManyRows',
  );
});

import { generatePatientCsv } from '../../../dev/factories/patientCsv';
import { buildPatient } from '../../../dev/factories/patients';
import { createI18n } from '../../localization/createI18n';
import { previewImport } from './previewImport';
import { readImportFile } from './readImportFile';

const i18n = createI18n('en');
const VALID_CELLS = {
  Nom: 'Marchand',
  Prénom: 'Odette',
  Naissance: '14/03/1948',
  NIR: '248036912304549',
};

function previewBytes(bytes, options = {}) {
  const { rows, mapping } = readImportFile(
    { fileName: 'list.csv', bytes },
    'utf-8',
  );
  return previewImport(rows, mapping, {
    i18n,
    today: '2027-01-08',
    knownPatients: [],
    ...options,
  });
}

/** Each element of overrides is one row. The first gives the header. */
function previewCells(overrides, options) {
  const rows = overrides.map(cells => ({ ...VALID_CELLS, ...cells }));
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)];
  return previewBytes(
    Buffer.from(lines.map(line => line.join(';')).join('\n')),
    options,
  );
}

async function listStatuses(overrides) {
  return (await previewCells(overrides)).map(row => row.status);
}

test.each([
  '14/03/1948',
  '14.3.1948',
  '14031948',
  '1948-03-14',
  '19480314',
  '14/03/1948 00:00',
  '1948-03-14T00:00:00Z',
  '14 mars 1948',
  'March 14, 1948',
])('the birth date "%s" is 14 March 1948', async text => {
  const [row] = await previewCells([{ Naissance: text }]);

  expect(row.patient.birthDate).toBe('1948-03-14');
});

test.each([
  [{ NIR: '2 48 03 69 123 045 49' }, { ssn: '248036912304549' }],
  [{ NIR: '="248036912304549"' }, { ssn: '248036912304549' }],
  [{ NIR: '2480369123045', Clé: '49' }, { ssn: '248036912304549' }],
  [{ Caisse: '16910000' }, { fundCode: '016910000' }],
  [{ Caisse: '16910000.0' }, { fundCode: '016910000' }],
  [{ Tél: '612345678' }, { phone: '0612345678' }],
  [
    { Rue: '3 rue Neuve', CP: '1600', Ville: 'Trévoux' },
    { address: '3 rue Neuve, 01600 Trévoux' },
  ],
  [{ Exonération: 'VRAI' }, { fullExemption: true }],
  [{ Régime: 'Régime local' }, { fundScheme: 'alsace_moselle' }],
  [{ Prénom: ' Rene\u0301e\u200B' }, { firstName: 'Renée' }],
  [{ Nom: 'JOÃO ŽUŽEK' }, { lastName: 'JOÃO ŽUŽEK' }],
])('%j is imported as %j', async (cells, expected) => {
  expect(await previewCells([cells])).toMatchObject([
    { status: 'ready', patient: expected },
  ]);
});

test.each([
  [{ NIR: '1,85E+14' }, 'ssn', /spreadsheet shortened this number/],
  [{ NIR: '248036912304548' }, 'ssn', /key does not match/],
  [{ Adhérent: '4.47E+11' }, 'memberNo', /spreadsheet shortened this number/],
  [{ Nom: '' }, 'lastName', /Fill in/],
  [{ Nom: 'Lef\uFFFDvre' }, 'lastName', /accents are unreadable/],
  [{ Nom: 'LefÃ¨vre' }, 'lastName', /accents are unreadable/],
  [{ Nom: 'AndrŽ' }, 'lastName', /accents are unreadable/],
  [{ Allergies: '#NOM?' }, 'allergies', /saved an error/],
  [{ Naissance: '14/03/24' }, 'birthDate', /century is missing/],
  [{ Naissance: '17606' }, 'birthDate', /date as a number/],
  [{ Naissance: '31/02/1948' }, 'birthDate', /day, month and year/],
  [{ Naissance: '1948-03-13T23:00:00Z' }, 'birthDate', /day, month and year/],
  [{ Naissance: '14/03/2048' }, 'birthDate', /year of birth/],
  [{ Exonération: 'peut-être' }, 'fullExemption', /Yes or No/],
  [{ 'Aller-retour': '12' }, 'zone', /Plain, Mountain or Urban/],
  [{ Latitude: '45,99' }, 'longitude', /latitude and longitude/],
  [{ Adresse: '12; rue Neuve' }, null, /more cells/],
])('%j is one error on %s', async (cells, field, expected) => {
  const [row] = await previewCells([cells]);

  expect(row.errors).toMatchObject([
    { field, message: expect.stringMatching(expected) },
  ]);
});

test('a stray delimiter is an error even when the last column is empty', async () => {
  const statuses = await listStatuses([
    { Adresse: '12; rue Neuve', Allergies: '' },
    { Adresse: '3 rue Neuve', Allergies: '' },
  ]);

  expect(statuses).toEqual(['invalid', 'ready']);
});

test('an ambiguous date is an error in a file whose dates start with the month', async () => {
  const statuses = await listStatuses([
    { Naissance: '05/06/1950' },
    { Naissance: '03/14/1948' },
  ]);

  expect(statuses).toEqual(['invalid', 'invalid']);
});

test('the month in the SSN reveals a date that starts with the month', async () => {
  expect(await listStatuses([{ Naissance: '03/04/1948' }])).toEqual([
    'invalid',
  ]);
});

test('one mistyped date does not put the others in doubt', async () => {
  const statuses = await listStatuses([
    {},
    { Naissance: '05/06/1950' },
    { Naissance: '03/14/1951' },
  ]);

  expect(statuses).toEqual(['ready', 'ready', 'invalid']);
});

test('a repeated patient is a duplicate of her first line', async () => {
  const rows = await previewCells([{}, { Naissance: '1948-03-14' }]);

  expect(rows[1]).toMatchObject({
    status: 'duplicate',
    original: { lineNumber: 2 },
  });
});

test('a patient of the practice is a duplicate', async () => {
  const [row] = await previewCells([{}], { knownPatients: [buildPatient()] });

  expect(row).toMatchObject({
    status: 'duplicate',
    original: { lineNumber: null },
  });
});

test('a child under a parent’s SSN is not a duplicate', async () => {
  expect(await listStatuses([{}, { Naissance: '20/05/2020' }])).toEqual([
    'ready',
    'ready',
  ]);
});

test('twins with their birth ranks are not duplicates', async () => {
  expect(
    await listStatuses([{ 'Birth rank': '1' }, { 'Birth rank': '2' }]),
  ).toEqual(['ready', 'ready']);
});

test('a timer can abort a preview that is under way', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  const preview = previewBytes(generatePatientCsv(1000), {
    signal: controller.signal,
  });

  await expect(preview).rejects.toThrow('aborted after 200 of 1000 items');
});

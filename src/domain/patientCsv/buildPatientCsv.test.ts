import { buildPatient } from '../../../dev/factories/patients';
import { createI18n } from '../../localization/createI18n';
import { buildPatientCsv } from './buildPatientCsv';
import { listReadyPatients, previewImport } from './previewImport';
import { readImportFile } from './readImportFile';

const COMPLETE_FIELDS = {
  lastName: '=Lefèvre',
  insuredName: 'Jean "Jeannot" Lefèvre',
  birthRank: 2,
  fundScheme: 'alsace_moselle',
  coverStartOn: '2027-01-02',
  coverEndOn: '2027-12-31',
  fullExemption: true,
  isPalliative: true,
  lastBsiOn: '2026-11-05',
  phone: '+33 6 12 34 56 78',
  accessNotes: '- 2e étage ; porte B\n- code 12A4',
  allergies: 'Œuf, pénicilline',
  contactName: '@Anne',
  contactPhone: '04.74.11.22.33',
  nextVisitNote: 'Apporter les compresses',
  usualTravel: { zone: 'mountain', roundTripKm: 12.5 },
  householdId: '0b0e8c52-5a0c-4c7e-9d55-1f6f3c1c7e21',
  coordinates: { latitude: 48.390394, longitude: -4.486076 },
};

test.each([
  ['complete', 'fr', COMPLETE_FIELDS],
  ['complete', 'en', COMPLETE_FIELDS],
  ['minimal', 'fr', { fundCode: null, address: '' }],
])(
  'a %s patient exported in %s is imported identically',
  async (_, language, fields) => {
    const i18n = createI18n(language);
    const patient = buildPatient(fields);
    const bytes = await buildPatientCsv(i18n, [patient]);

    const { rows, mapping } = readImportFile(
      { fileName: 'list.csv', bytes },
      'utf-8',
    );
    const preview = await previewImport(rows, mapping, {
      i18n,
      today: '2027-01-08',
      knownPatients: [],
    });

    expect(listReadyPatients(preview)).toEqual([
      { ...patient, id: undefined, createdAt: undefined, deletedAt: undefined },
    ]);
  },
);

test('a name that starts like a formula stays text', async () => {
  const bytes = await buildPatientCsv(createI18n('fr'), [
    buildPatient({ lastName: '=1+1' }),
  ]);

  expect(Buffer.from(bytes).toString()).toContain("\r\n'=1+1;Odette;");
});

import { buildPatient } from '../../../dev/factories/patients';
import {
  createPatientFormSchema,
  toPatientFormInput,
} from './patientFormSchema';

const schema = createPatientFormSchema('2027-01-08');

function parseForm(overrides) {
  return schema.safeParse({
    ...toPatientFormInput(buildPatient()),
    ...overrides,
  });
}

test('returns a stored patient unchanged', () => {
  const patient = buildPatient({
    usualTravel: { zone: 'mountain', roundTripKm: 12.5 },
  });

  expect(patient).toMatchObject(schema.parse(toPatientFormInput(patient)));
});

test.each([
  ['ssn', '2 81 06 2b 033 102 75', '281062B03310275'],
  ['fundCode', '01 691 0000', '016910000'],
  ['fundCode', ' ', null],
  ['birthDate', '08/01/2027', '2027-01-08'],
  [
    'usualTravel',
    { zone: 'plain', roundTripKm: '7,5' },
    { zone: 'plain', roundTripKm: 7.5 },
  ],
  ['usualTravel', { zone: null, roundTripKm: '7' }, null],
])('stores the %s %j as %j', (field, typed, expected) => {
  expect(parseForm({ [field]: typed }).data[field]).toEqual(expected);
});

test.each([
  ['ssn', '248036912304550', 'ssnKey'],
  ['ssn', '2480369123045', 'ssnFormat'],
  ['birthDate', '31/02/1948', 'birthDateFormat'],
  ['birthDate', '09/01/2027', 'birthDateRange'],
  ['birthDate', '14/03/1848', 'birthDateRange'],
  ['fundCode', '16910000', 'fundCode'],
  ['phone', 'voir sa fille', 'phone'],
])('refuses the %s "%s"', (field, typed, errorName) => {
  expect(parseForm({ [field]: typed }).error.issues).toMatchObject([
    { path: [field], params: { messageKey: `patients:errors.${errorName}` } },
  ]);
});

test('refuses a cover that ends before it starts', () => {
  const { error } = parseForm({
    coverStartOn: '2027-01-01',
    coverEndOn: '2026-12-31',
  });

  expect(error.issues).toMatchObject([{ path: ['coverEndOn'] }]);
});

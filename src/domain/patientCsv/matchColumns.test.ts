import { assignColumn, listMissingFields, matchColumns } from './matchColumns';

test.each([
  ['NOM DU PATIENT', 'lastName'],
  ['prenom', 'firstName'],
  ['firstName', 'firstName'],
  ['Né(e) le', 'birthDate'],
  ['date_of_birth', 'birthDate'],
  ['N° Sécu', 'ssn'],
  ['Nom de l’assuré', 'insuredName'],
  ['Nom du médecin', null],
])('the title "%s" matches %s', (title, expected) => {
  expect(matchColumns([title])).toEqual([expected]);
});

test('the name in use wins over the birth name', () => {
  expect(matchColumns(['Nom de naissance', 'Nom'])).toEqual([null, 'lastName']);
});

test('two columns with the same title are left unmatched', () => {
  expect(matchColumns(['Nom', 'Nom'])).toEqual([null, null]);
});

test('assigning a field releases the column that held it', () => {
  expect(assignColumn(['phone', null], 1, 'phone')).toEqual([null, 'phone']);
});

test('required fields without a column are listed', () => {
  expect(listMissingFields(['lastName', null, 'ssn'])).toEqual([
    'firstName',
    'birthDate',
  ]);
});

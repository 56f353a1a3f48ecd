import { loadTariffTable } from '../../../dev/loadTariffTable';
import { indexActs, searchActs, sortActsByUse } from './searchActs';

const { acts } = loadTariffTable('2027-01-08');
const index = indexActs(sortActsByUse(acts, []));
const searchCodes = query => searchActs(index, query).map(act => act.code);

test.each([
  ['prise de sang', 'blood_draw'],
  ['PDS', 'blood_draw'],
  ['blood draw', 'blood_draw'],
  ['IM', 'im_injection'],
  ['sous cut', 'sc_injection'],
  ['lovenox', 'sc_injection'],
  ['dextro', 'glucose_monitoring'],
  ['pansements', 'simple_dressing'],
  ['MECHAGE', 'packed_wound_dressing'],
  ['bsc', 'daily_fee_heavy'],
  ['AMI 14', 'infusion_long'],
])('"%s" finds %s first', (query, expected) => {
  expect(searchCodes(query)[0]).toBe(expected);
});

test('"piqûre" finds the injections', () => {
  expect(searchCodes('piqûre')).toEqual(
    expect.arrayContaining([
      'im_injection',
      'sc_injection',
      'insulin_injection',
    ]),
  );
});

test('an unknown word finds nothing', () => {
  expect(searchCodes('pansement xyz')).toEqual([]);
});

test('the most used acts come before the common ones', () => {
  const sortedCodes = sortActsByUse(acts, ['enema', 'sc_injection']).map(
    act => act.code,
  );

  expect(sortedCodes.slice(0, 3)).toEqual([
    'enema',
    'sc_injection',
    'blood_draw',
  ]);
});

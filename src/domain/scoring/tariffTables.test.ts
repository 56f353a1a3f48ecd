import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { listPaidLines } from '../../../dev/factories/scoring';
import {
  loadTariffTable,
  loadTariffTables,
} from '../../../dev/loadTariffTable';
import { findVersionInForce, getTerritory } from './tariffTables';

test.each(['2026-06-21', '2026-11-06'])(
  'version %s holds the reference catalogue',
  date => {
    const csv = readFileSync(path.join(__dirname, 'acts.csv'), 'utf8');
    const expected = Papa.parse(csv, {
      header: true,
      skipEmptyLines: true,
    }).data;
    const actual = loadTariffTable(date).acts.map(act => ({
      code: act.code,
      article: act.article,
      letter_key: act.letterKey,
      coefficient: String(act.coefficient),
      cumulation: act.group ? `group:${act.group}` : act.cumulation,
      daily_fee_percent: String(act.dailyFeePercent),
      is_mci_eligible: act.mci === 'earned' ? 'yes' : 'no',
      requires_prescription: act.requiresPrescription ? 'yes' : 'no',
    }));

    expect(actual).toHaveLength(97);
    expect(expected).toMatchObject(actual);
  },
);

test.each([
  ['2024-01-28', 'AMI 2 = 630'],
  ['2026-06-20', 'AMI 2 = 630'],
  ['2026-06-21', 'AMI 2.02 = 636'],
  ['2026-11-06', 'AMI 2.02 = 677'],
])('a simple dressing on %s is %s', (date, expected) => {
  expect(
    listPaidLines('act', {
      performedAt: `${date}T09:00`,
      actCodes: ['simple_surgical_dressing'],
    }),
  ).toEqual([expected]);
});

test('no version is in force before the first one', () => {
  expect(findVersionInForce(loadTariffTables(), '2024-01-27')).toBeNull();
});

test('a correction replaces the version with the same date of effect', () => {
  const versions = [
    { version: 'original', validFrom: '2027-01-01' },
    { version: 'correction', validFrom: '2027-01-01' },
    { version: 'older', validFrom: '2026-01-01' },
  ];

  expect(findVersionInForce(versions, '2027-01-08').version).toBe('correction');
});

test.each([
  ['69400', 'metropolitan'],
  ['20000', 'metropolitan'],
  ['97400', '974'],
  ['98800', '988'],
])('postcode %s is in territory %s', (postcode, expected) => {
  expect(getTerritory(postcode)).toBe(expected);
});

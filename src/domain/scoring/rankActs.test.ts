import {
  listPaidLines,
  scoreSampleVisit,
} from '../../../dev/factories/scoring';

const scoreActs = (...actCodes) => listPaidLines('act', { actCodes });

test('pays the second of two identical acts at half rate', () => {
  expect(scoreActs('sc_injection', 'sc_injection')).toEqual([
    'AMI 1 = 335',
    'AMI 1/2 = 168',
  ]);
});

test('pays a blood draw in full at rank 3', () => {
  expect(scoreActs('blood_draw', 'simple_dressing', 'enema')).toEqual([
    'AMI 3 = 1005',
    'AMI 2.02/2 = 338',
    'AMI 1.5 = 503',
  ]);
});

test('leaves rank 3 unpaid after a blood draw at rank 1', () => {
  expect(scoreActs('blood_draw', 'sc_injection', 'im_injection')).toEqual([
    'AMI 1.5 = 503',
    'AMI 1 = 335',
  ]);
});

test('ranks a blood draw after an act of the same value', () => {
  expect(scoreActs('simple_dressing', 'blood_draw', 'aerosol')).toEqual([
    'AMI 2.02 = 677',
    'AMI 1.5/2 = 251',
    'AMI 1.5 = 503',
  ]);
});

test('settles a tie by the cent that rounding gains', () => {
  expect(
    scoreActs(
      'glucose_monitoring',
      'insulin_injection',
      'suture_removal_small',
    ),
  ).toEqual(['AMI 2 = 670', 'AMI 1/2 = 168', 'AMI 1/2 = 168']);
});

test('ranks a group by its sum', () => {
  expect(
    scoreActs(
      'simple_dressing',
      'glucose_monitoring',
      'insulin_injection',
      'insulin_injection',
    ),
  ).toEqual(['AMI 1 = 335', 'AMI 1 = 335', 'AMI 1 = 335', 'AMI 2.02/2 = 338']);
});

test('ranks two groups apart', () => {
  expect(
    scoreActs(
      'drain_monitoring',
      'postoperative_monitoring',
      'insulin_injection',
    ),
  ).toEqual(['AMI 3.9 = 1307', 'AMI 2.8 = 938', 'AMI 1/2 = 168']);
});

test('pays nothing for a group at rank 3', () => {
  expect(
    scoreActs(
      'enema',
      'stoma_dressing',
      'glucose_monitoring',
      'insulin_injection',
    ),
  ).toEqual(['AMI 3 = 1005', 'AMI 3/2 = 503']);
});

test('joins analgesia to the highest complex dressing only', () => {
  expect(
    scoreActs(
      'burn_dressing',
      'topical_analgesia',
      'compression_ulcer_dressing',
    ),
  ).toEqual(['AMI 5.1 = 1709', 'AMI 1.1 = 369', 'AMI 4/2 = 670']);
});

test('ranks analgesia alone beside a simple dressing', () => {
  expect(scoreActs('topical_analgesia', 'simple_dressing')).toEqual([
    'AMI 2.02 = 677',
    'AMI 1.1/2 = 184',
  ]);
});

test('ranks a vaccination at the practice', () => {
  expect(
    listPaidLines('act', {
      actCodes: ['vaccination', 'enema'],
      careLocation: 'practice',
    }),
  ).toEqual(['AMI 3 = 1005', 'AMI 2.4/2 = 402']);
});

test('gives each rank its reason, the unpaid one included', () => {
  const { lines } = scoreSampleVisit({
    actCodes: ['sc_injection', 'simple_dressing', 'enema'],
  });

  expect(lines.map(line => line.reason)).toEqual([
    'first_act',
    'second_act',
    'later_act',
  ]);
});

describe('on a daily-fee day', () => {
  test('bills only the highest of two fees', () => {
    expect(scoreActs('daily_fee_light', 'daily_fee_heavy')).toEqual([
      'BSC = 2870',
    ]);
  });

  test('pays every act at its own percent, without ranks', () => {
    expect(
      scoreActs(
        'daily_fee_light',
        'blood_draw',
        'burn_dressing',
        'infusion_removal',
        'im_injection',
      ),
    ).toEqual([
      'BSA = 1300',
      'AMX 5 = 1675',
      'AMX 4 = 1340',
      'AMX 1.5 = 503',
      'AMX 1/2 = 168',
    ]);
  });

  test('keeps the letter keys other than AMI', () => {
    expect(
      scoreActs('daily_fee_light', 'bsi_initial', 'teleconsultation_with_care'),
    ).toEqual(['BSA = 1300', 'DI 2.5 = 2500', 'TLS = 1000']);
  });
});

import { listPaidLines } from '../../../dev/factories/scoring';

const listSurcharges = (actCodes, overrides = {}) =>
  listPaidLines('surcharge', { actCodes, ...overrides });
const PALLIATIVE = { patient: { isPalliative: true } };

describe('MAU', () => {
  test('is not earned by two acts', () => {
    expect(listSurcharges(['sc_injection', 'sc_injection'])).toEqual([]);
  });

  test('is not earned outside AMI', () => {
    expect(listSurcharges(['bsi_renewal'])).toEqual([]);
  });

  test('is not earned on a daily-fee day', () => {
    expect(
      listSurcharges(['blood_draw'], { sameDay: { isDailyFeeDay: true } }),
    ).toEqual([]);
  });

  test('is replaced by MCI', () => {
    expect(listSurcharges(['sc_injection'], PALLIATIVE)).toEqual(['MCI = 500']);
  });

  test('is kept for a palliative patient at the practice', () => {
    expect(
      listSurcharges(['sc_injection'], {
        ...PALLIATIVE,
        careLocation: 'practice',
      }),
    ).toEqual(['MAU = 135']);
  });
});

describe('MCI', () => {
  test('is billed once a visit', () => {
    expect(
      listSurcharges(['burn_dressing', 'fistula_dressing'], PALLIATIVE),
    ).toEqual(['MCI = 500']);
  });

  test('is not earned at the practice', () => {
    expect(
      listSurcharges(['burn_dressing'], { careLocation: 'practice' }),
    ).toEqual([]);
  });

  test('is removed from the whole visit by a wound assessment', () => {
    expect(
      listSurcharges(['burn_dressing', 'wound_assessment'], PALLIATIVE),
    ).toEqual([]);
  });

  test('is not earned by a teleconsultation, which is outside title XVI', () => {
    expect(listSurcharges(['teleconsultation_at_home'], PALLIATIVE)).toEqual(
      [],
    );
  });
});

describe('MIE', () => {
  test('is earned on the eve of the seventh birthday', () => {
    expect(
      listSurcharges(['enema'], { patient: { birthDate: '2020-01-09' } }),
    ).toEqual(['MIE = 315']);
  });

  test('is not earned on the seventh birthday', () => {
    expect(
      listSurcharges(['enema'], { patient: { birthDate: '2020-01-08' } }),
    ).toEqual([]);
  });
});

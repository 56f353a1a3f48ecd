import fc from 'fast-check';
import {
  buildPrescribedAct,
  buildPrescription,
} from '../../../dev/factories/patients';
import { planVisits } from './planVisits';

const patientId = '0b6f8f0e-58c4-4f0c-9a59-0d2f3f1f6a10';
const NO_CHANGES = {
  createdVisits: [],
  updatedVisits: [],
  deletedVisitIds: [],
};

/** Builds a one-day prescription from Friday 8 January. */
function buildCare(acts, overrides = {}) {
  return buildPrescription(patientId, {
    id: 'first',
    durationDays: 1,
    acts: acts.map(buildPrescribedAct),
    ...overrides,
  });
}

function computeChanges(prescriptions, visits = [], today = '2027-01-08') {
  return planVisits({
    patientId,
    prescriptions,
    visits,
    today,
    fromDate: '2027-01-01',
  });
}

function applyPlan(prescriptions, visits = [], today) {
  const changes = computeChanges(prescriptions, visits, today);
  return visits
    .filter(({ id }) => !changes.deletedVisitIds.includes(id))
    .map(visit => ({
      ...visit,
      ...changes.updatedVisits.find(({ id }) => id === visit.id),
    }))
    .concat(changes.createdVisits)
    .sort((left, right) => left.slotAt.localeCompare(right.slotAt));
}

const listDays = visits =>
  visits.map(visit => Number(visit.plannedAt.slice(8, 10)));
const listTimes = visits => visits.map(visit => visit.plannedAt.slice(8));

describe('a new prescription', () => {
  test.each([
    ['ten visits for ten days', {}, {}, [8, 9, 10, 11, 12, 13, 14, 15, 16, 17]],
    [
      'only the prescribed weekdays',
      { weekdays: [1, 5, 7] },
      {},
      [8, 10, 11, 15, 17],
    ],
    [
      'every third day from the start',
      { intervalDays: 3, weekdays: [1] },
      {},
      [8, 11, 14, 17],
    ],
    ['nothing from endedOn', {}, { endedOn: '2027-01-10' }, [8, 9]],
    [
      'nothing during a suspension',
      {},
      { suspensions: [{ startOn: '2027-01-09', endOn: '2027-01-16' }] },
      [8, 17],
    ],
  ])('plans %s', (_, act, overrides, expected) => {
    const visits = applyPlan([
      buildCare([act], { durationDays: 10, ...overrides }),
    ]);

    expect(listDays(visits)).toEqual(expected);
  });

  test('keeps the wall-clock time across daylight saving', () => {
    const visits = applyPlan([
      buildCare([{}], { startOn: '2027-03-27', durationDays: 3 }),
    ]);

    expect(listTimes(visits)).toEqual(['27T09:00', '28T09:00', '29T09:00']);
  });

  test('lists an act twice in one visit when its time repeats', () => {
    const visits = applyPlan([buildCare([{ times: ['09:00', '09:00'] }])]);

    expect(visits.map(visit => visit.plannedActs.length)).toEqual([2]);
  });

  test('joins the visit that another prescription plans at the same time', () => {
    const first = buildCare([{}]);
    const second = buildCare([{ actCode: 'blood_draw' }], { id: 'second' });

    expect(applyPlan([first, second], applyPlan([first]))).toMatchObject([
      {
        plannedActs: [
          { actCode: 'sc_injection', prescriptionId: 'first' },
          { actCode: 'blood_draw', prescriptionId: 'second' },
        ],
      },
    ]);
  });
});

describe('replanning', () => {
  const [visit] = applyPlan([buildCare([{}])]);
  const movedVisit = { ...visit, plannedAt: '2027-01-09T15:00' };
  const retimed = buildCare([{ times: ['18:00'] }]);
  const ended = buildCare([{}], { endedOn: '2027-01-08' });

  test('replaces a planned visit whose time changed', () => {
    expect(listTimes(applyPlan([retimed], [visit]))).toEqual(['08T18:00']);
  });

  test.each(['done', 'validated', 'skipped'])(
    'does not plan the act of a %s visit again at its new time',
    status => {
      expect(computeChanges([retimed], [{ ...visit, status }])).toEqual(
        NO_CHANGES,
      );
    },
  );

  test.each(['done', 'validated', 'skipped'])(
    'keeps a %s visit when its prescription ends',
    status => {
      expect(computeChanges([ended], [{ ...visit, status }])).toEqual(
        NO_CHANGES,
      );
    },
  );

  describe('after an act is prescribed at the time of a visit', () => {
    const prescriptions = [
      buildCare([{}]),
      buildCare([{ actCode: 'blood_draw' }], { id: 'second' }),
    ];
    const listActs = visits =>
      visits.map(({ slotAt, plannedActs }) =>
        [slotAt.slice(11), ...plannedActs.map(act => act.actCode)].join(' '),
      );

    test('adds it to a visit in progress', () => {
      expect(
        listActs(applyPlan(prescriptions, [{ ...visit, status: 'done' }])),
      ).toEqual(['09:00 sc_injection blood_draw']);
    });

    test.each([
      ['validated', { ...visit, status: 'validated' }],
      ['skipped', { ...visit, status: 'skipped' }],
      ['moved to another day', movedVisit],
    ])('plans it a minute later if that visit is %s', (_, closedVisit) => {
      expect(listActs(applyPlan(prescriptions, [closedVisit]))).toEqual([
        '09:00 sc_injection',
        '09:01 blood_draw',
      ]);
    });

    test('does not plan it again once its own visit is validated', () => {
      const validate = planned => ({ ...planned, status: 'validated' });
      const visits = applyPlan(prescriptions, [validate(visit)]).map(validate);

      expect(computeChanges(prescriptions, visits)).toEqual(NO_CHANGES);
    });

    test('does not plan it if that visit performed it', () => {
      const performedActs = [{ actCode: 'blood_draw', prescriptionId: null }];

      expect(
        computeChanges(prescriptions, [
          { ...visit, status: 'validated', performedActs },
        ]),
      ).toEqual(NO_CHANGES);
    });

    test('does not plan it if it replaces the act of that visit', () => {
      const corrected = buildCare([{ actCode: 'im_injection' }]);

      expect(
        computeChanges([corrected], [{ ...visit, status: 'validated' }]),
      ).toEqual(NO_CHANGES);
    });
  });

  test('leaves a moved visit where the nurse put it', () => {
    expect(computeChanges([retimed], [movedVisit])).toEqual(NO_CHANGES);
  });

  test('deletes a moved visit that is no longer prescribed', () => {
    expect(applyPlan([ended], [movedVisit])).toEqual([]);
  });

  test('keeps the acts of a prescription that has not been pulled yet', () => {
    expect(computeChanges([], [visit])).toEqual(NO_CHANGES);
  });

  test('plans an added time only after the days already validated', () => {
    const visits = applyPlan([buildCare([{}], { durationDays: 2 })]).map(
      planned => ({ ...planned, status: 'validated' }),
    );
    const twiceDaily = buildCare([{ times: ['09:00', '18:00'] }], {
      durationDays: 2,
    });

    expect(listTimes(applyPlan([twiceDaily], visits, '2027-01-09'))).toEqual([
      '08T09:00',
      '09T09:00',
      '09T18:00',
    ]);
  });

  test('changes nothing when it runs a second time', () => {
    const acts = fc.array(
      fc.record({
        actCode: fc.constantFrom('sc_injection', 'blood_draw'),
        times: fc.array(fc.constantFrom('07:00', '12:00', '19:00'), {
          minLength: 1,
          maxLength: 3,
        }),
        intervalDays: fc.constantFrom(null, 2),
      }),
      { maxLength: 3 },
    );
    const visitEdits = fc.array(
      fc.constantFrom(
        {},
        { status: 'done' },
        { status: 'validated' },
        { status: 'skipped' },
        { plannedAt: '2027-01-09T15:00' },
      ),
      { minLength: 12, maxLength: 12 },
    );
    fc.assert(
      fc.property(acts, acts, visitEdits, (oldActs, newActs, edits) => {
        const visits = applyPlan([buildCare(oldActs, { durationDays: 4 })]).map(
          (planned, index) => ({ ...planned, ...edits[index] }),
        );
        const edited = [buildCare(newActs, { durationDays: 4 })];
        const replanned = applyPlan(edited, visits, '2027-01-10');

        expect(computeChanges(edited, replanned, '2027-01-10')).toEqual(
          NO_CHANGES,
        );
      }),
      { seed: 2027, numRuns: 500 },
    );
  });
});

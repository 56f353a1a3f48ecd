import type { Patient, Prescription } from '../../../src/api/schema';
import { addLocalDays } from '../../../src/domain/dates';
import type { LocalDate } from '../../../src/domain/dates';
import { createId } from '../../../src/domain/identifiers/recordIds';
import { computeSsnKey } from '../../../src/domain/identifiers/validateSsn';
import {
  buildPatient,
  buildPrescribedAct,
  buildPrescription,
} from '../../factories/patients';
import { PRESCRIBERS, TOWNS } from './sampleArea';
import type { SamplePatient, SamplePrescription } from './SamplePatient';

const DAYS_PER_YEAR = 365.25;
const PARENT_AGE = 34;
const SCATTER_RADIUS_DEGREES = 0.005;
// ARCEP reserves the numbers that start with 06 39 98 for fiction.
const FICTIONAL_PHONE_PREFIX = '06 39 98';

function deriveBirthDate(
  age: number,
  index: number,
  today: LocalDate,
): LocalDate {
  const daysSinceBirthday = 10 + ((index * 53) % 340);
  return addLocalDays(
    today,
    -Math.round(age * DAYS_PER_YEAR) - daysSinceBirthday,
  );
}

// No commune of department 69 has the code 950, so the number is nobody's.
function deriveSsn(
  sex: SamplePatient['sex'],
  birthDate: LocalDate,
  index: number,
): string {
  const sexDigit = sex === 'male' ? 1 : 2;
  const ssnNumber = `${sexDigit}${birthDate.slice(2, 4)}${birthDate.slice(5, 7)}69950${101 + index}`;
  return ssnNumber + computeSsnKey(ssnNumber);
}

export function buildSamplePatient(
  sample: SamplePatient,
  index: number,
  today: LocalDate,
): Patient {
  const { postcode, latitude, longitude, roundTripKm } = TOWNS[sample.town];
  const birthDate = deriveBirthDate(sample.age, index, today);
  const homeIndex = sample.isHousemate ? index - 1 : index;
  const isDependent = sample.prescriptions.some(({ acts }) =>
    acts.some(act => act.actCode.startsWith('daily_fee')),
  );
  return buildPatient({
    firstName: sample.firstName,
    lastName: sample.lastName,
    birthDate,
    ssn: sample.fields?.insuredName
      ? deriveSsn('female', deriveBirthDate(PARENT_AGE, index, today), index)
      : deriveSsn(sample.sex, birthDate, index),
    memberNo: `A${4471902 + index * 7919}`,
    lastBsiOn: isDependent ? addLocalDays(today, -20) : null,
    address: `${sample.street}, ${postcode} ${sample.town}`,
    phone: `${FICTIONAL_PHONE_PREFIX} ${20 + homeIndex} ${90 - homeIndex * 3}`,
    usualTravel: { zone: roundTripKm === 0 ? 'urban' : 'plain', roundTripKm },
    coordinates: {
      latitude: latitude + SCATTER_RADIUS_DEGREES * Math.sin(homeIndex),
      longitude: longitude + SCATTER_RADIUS_DEGREES * Math.cos(homeIndex),
    },
    createdAt: `${addLocalDays(today, -12)}T08:00:00.000Z`,
    ...sample.fields,
  });
}

export function buildSamplePrescription(
  patientId: string,
  {
    prescriber,
    startedDaysAgo,
    acts,
    treatments = [],
    ...fields
  }: Omit<SamplePrescription, 'photoCount'>,
  today: LocalDate,
): Prescription {
  const startOn = addLocalDays(today, -startedDaysAgo);
  const endOn = addLocalDays(startOn, fields.durationDays - 1);
  const recordedOn = startOn < today ? startOn : today;
  return buildPrescription(patientId, {
    ...PRESCRIBERS[prescriber],
    ...fields,
    issuedOn: recordedOn,
    startOn,
    acts: acts.map(act => buildPrescribedAct(act)),
    treatments: treatments.map(treatment => ({
      ...treatment,
      id: createId(),
      endOn,
    })),
    createdAt: `${recordedOn}T05:00:00.000Z`,
  });
}

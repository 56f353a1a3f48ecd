import type { i18n as I18n } from 'i18next';
import { translateMessage } from '../../localization/Message';
import type { MessageKey } from '../../localization/Message';

const LABEL_KEYS = {
  lastName: 'patients:fields.lastName',
  firstName: 'patients:fields.firstName',
  birthDate: 'patients:fields.birthDate',
  ssn: 'patients:fields.ssn',
  ssnKey: 'dataTransfer:fields.ssnKey',
  insuredName: 'patients:fields.insuredName',
  birthRank: 'patients:fields.birthRank',
  fundCode: 'patients:fields.fundCode',
  fundScheme: 'patients:fields.fundScheme',
  complementaryId: 'patients:fields.complementaryId',
  memberNo: 'patients:fields.memberNo',
  coverStartOn: 'patients:fields.coverStartOn',
  coverEndOn: 'patients:fields.coverEndOn',
  fullExemption: 'patients:fields.fullExemption',
  isPalliative: 'patients:fields.isPalliative',
  lastBsiOn: 'patients:fields.lastBsiOn',
  address: 'patients:fields.address',
  addressLine2: 'dataTransfer:fields.addressLine2',
  postcode: 'dataTransfer:fields.postcode',
  town: 'dataTransfer:fields.town',
  phone: 'patients:fields.phone',
  accessNotes: 'patients:fields.accessNotes',
  allergies: 'patients:fields.allergies',
  contactName: 'patients:fields.contactName',
  contactPhone: 'dataTransfer:fields.contactPhone',
  nextVisitNote: 'patients:fields.nextVisitNote',
  zone: 'patients:fields.usualTravel',
  roundTripKm: 'dataTransfer:fields.roundTripKm',
  latitude: 'dataTransfer:fields.latitude',
  longitude: 'dataTransfer:fields.longitude',
  householdId: 'dataTransfer:fields.householdId',
} satisfies Record<string, MessageKey>;

/** What a column of a patient list can hold. */
export type CsvField = keyof typeof LABEL_KEYS;

export const CSV_FIELDS = Object.keys(LABEL_KEYS) as CsvField[];

export const REQUIRED_FIELDS: readonly CsvField[] = [
  'lastName',
  'firstName',
  'birthDate',
  'ssn',
];

export function getFieldLabel(i18n: I18n, field: CsvField): string {
  return translateMessage(i18n, LABEL_KEYS[field]);
}

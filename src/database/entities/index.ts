import { cardReaderEntity } from './cardReader';
import { expenseEntity } from './expense';
import { invoiceEntity } from './invoice';
import { patientEntity } from './patient';
import { paymentEntity } from './payment';
import { prescriptionEntity } from './prescription';
import { profileEntity } from './profile';
import { reminderEntity } from './reminder';
import { remittanceEntity } from './remittance';
import { serviceActivationEntity } from './serviceActivation';
import { teleconsultationEntity } from './teleconsultation';
import { visitEntity } from './visit';
import { vitalSignEntity } from './vitalSign';

/** Every synchronized entity, parents before children. The key is also the table name. */
export const entities = {
  profile: profileEntity,
  patient: patientEntity,
  prescription: prescriptionEntity,
  visit: visitEntity,
  invoice: invoiceEntity,
  remittance: remittanceEntity,
  payment: paymentEntity,
  vitalSign: vitalSignEntity,
  reminder: reminderEntity,
  cardReader: cardReaderEntity,
  serviceActivation: serviceActivationEntity,
  expense: expenseEntity,
  teleconsultation: teleconsultationEntity,
};

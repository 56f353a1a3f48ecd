import {
  buildPatient,
  buildPrescribedAct,
  buildPrescription,
} from '../../../../dev/factories/patients';
import { queueInvoice } from '../../../../src/actions/billing/queueInvoice';
import { refreshDrafts } from '../../../../src/actions/billing/rescoreDrafts';
import { undoValidation } from '../../../../src/actions/billing/undoValidation';
import { mergeDrafts } from '../../../../src/actions/claims/mergeDrafts';
import { createPatient } from '../../../../src/actions/patients/createPatient';
import { deletePatient } from '../../../../src/actions/patients/deletePatient';
import { updatePatient } from '../../../../src/actions/patients/updatePatient';
import { createPrescription } from '../../../../src/actions/prescriptions/createPrescription';
import { deletePrescription } from '../../../../src/actions/prescriptions/deletePrescription';
import { updatePrescription } from '../../../../src/actions/prescriptions/updatePrescription';
import { moveVisit } from '../../../../src/actions/visits/moveVisit';
import { recordCare } from '../../../../src/actions/visits/recordCare';
import { skipVisit } from '../../../../src/actions/visits/skipVisit';
import { validateAsPlanned } from '../../../../src/actions/visits/validateAsPlanned';
import { saveVisitNote } from '../../../../src/actions/visits/visitNotes';
import { getRecord } from '../../../../src/database/readRecords';
import { addLocalMinutes } from '../../../../src/domain/dates';

export function prescribeCare(context, patient, choice) {
  return createPrescription(
    context,
    buildPrescription(patient.id, {
      issuedOn: '2027-01-05',
      startOn: '2027-01-05',
      durationDays: 3,
      acts: [buildPrescribedAct({ times: [choice % 2 ? '18:00' : '09:00'] })],
    }),
  );
}

export async function addPatient(context, choice) {
  const patient = buildPatient({ lastName: `Patient ${choice}` });
  await createPatient(context, patient);
  await prescribeCare(context, patient, choice);
}

/** Bill review stores the current amounts before the nurse can press Send. */
async function sendDraft(context, invoiceId) {
  const invoice = await getRecord(context.transaction, 'invoice', invoiceId);
  if (invoice.status === 'draft') {
    await refreshDrafts(context, [invoice]);
    await queueInvoice(context, invoiceId);
  }
}

const patients = {
  entity: 'patient',
  filter: patient => patient.deletedAt === null,
};
const prescriptions = { entity: 'prescription', filter: () => true };
const visits = { entity: 'visit', filter: () => true };
const openVisits = {
  entity: 'visit',
  filter: visit => visit.status !== 'validated',
};
const validatedVisits = {
  entity: 'visit',
  filter: visit => visit.status === 'validated',
};
const drafts = {
  entity: 'invoice',
  filter: invoice => invoice.status === 'draft',
};

/** Each run is an action on one of the phone's targets: (context, target, choice, targets). */
export const OPERATIONS = {
  addPatient: {
    targets: { entity: 'profile', filter: () => true },
    run: (context, _, choice) => addPatient(context, choice),
  },
  editPatient: {
    targets: patients,
    run: (context, { id }, choice) =>
      updatePatient(context, id, {
        [choice % 2 ? 'address' : 'memberNo']: `A${choice}`,
      }),
  },
  deletePatient: {
    targets: patients,
    run: (context, { id }) => deletePatient(context, id),
  },
  prescribeCare: { targets: patients, run: prescribeCare },
  replanCare: {
    targets: prescriptions,
    run: (context, { id }, choice) =>
      updatePrescription(context, id, { durationDays: 1 + (choice % 3) }),
  },
  deletePrescription: {
    targets: prescriptions,
    run: (context, { id }) => deletePrescription(context, id),
  },
  moveVisit: {
    targets: openVisits,
    run: (context, { id, plannedAt }) =>
      moveVisit(context, id, addLocalMinutes(plannedAt, 10)),
  },
  skipVisit: {
    targets: openVisits,
    run: (context, { id }) => skipVisit(context, id, 'patient_absent'),
  },
  writeNote: {
    targets: visits,
    run: (context, { id }, choice) =>
      saveVisitNote(context, id, `Note ${choice}`),
  },
  addTravel: {
    targets: visits,
    run: (context, { id }, choice) =>
      recordCare(context, id, {
        travel: { zone: 'plain', roundTripKm: choice % 20 },
      }),
  },
  validateVisit: {
    weight: 6,
    targets: openVisits,
    run: (context, { id }) => validateAsPlanned(context, id),
  },
  undoValidation: {
    weight: 2,
    targets: validatedVisits,
    run: (context, { id }) => undoValidation(context, id),
  },
  mergeDrafts: {
    weight: 2,
    targets: drafts,
    run: (context, { patientId }, _, allDrafts) =>
      mergeDrafts(
        context,
        allDrafts
          .filter(draft => draft.patientId === patientId)
          .map(draft => draft.id),
      ),
  },
  sendDraft: {
    weight: 2,
    targets: drafts,
    run: (context, { id }) => sendDraft(context, id),
  },
  billVisit: {
    weight: 2,
    targets: openVisits,
    run: async (context, { id }) =>
      sendDraft(context, await validateAsPlanned(context, id)),
  },
};

import type { RunAction } from '../../src/actions/Action';
import { queueInvoice } from '../../src/actions/billing/queueInvoice';
import { reviewInvoice } from '../../src/actions/billing/reviewInvoice';
import type { InvoiceReview } from '../../src/actions/billing/reviewInvoice';
import { validateVisit } from '../../src/actions/billing/validateVisit';
import type {
  EntityName,
  Invoice,
  Patient,
  Prescription,
  Profile,
  Visit,
} from '../../src/api/schema';
import type { LocalDatabase } from '../../src/database/LocalDatabase';
import { getRecord } from '../../src/database/readRecords';
import { replaceTariffTables } from '../../src/database/repositories/tariffs';
import type { RecordOf } from '../../src/database/schema';
import { insertRecord, updateRecord } from '../../src/database/writeRecords';
import type { FindingCode } from '../../src/domain/checks/Finding';
import { toInstant } from '../../src/domain/dates';
import type { LocalDateTime } from '../../src/domain/dates';
import { createId } from '../../src/domain/identifiers/recordIds';
import {
  buildPatient,
  buildPrescribedAct,
  buildPrescription,
} from '../factories/patients';
import { buildProfile } from '../factories/profiles';
import { formatPaidLines } from '../factories/scoring';
import { buildVisit } from '../factories/visits';
import { loadTariffTables } from '../loadTariffTable';
import { openMemoryDatabase } from './openMemoryDatabase';

/** One phone's database with a profile and the tariffs. By default, its records raise no finding. */
class BillingFixture {
  now: LocalDateTime = '2027-01-08T21:00';

  constructor(readonly database: LocalDatabase) {}

  readonly runAction: RunAction = (action, ...args) =>
    this.database.runTransaction(transaction =>
      action({ transaction, now: toInstant(this.now) }, ...args),
    );

  private async storeRecord<Entity extends EntityName>(
    entity: Entity,
    record: RecordOf<Entity>,
  ): Promise<RecordOf<Entity>> {
    await this.database.runTransaction(transaction =>
      insertRecord(transaction, entity, record),
    );
    return record;
  }

  /** Rescores nothing, like a change pulled from the server. */
  changeRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
    changes: Partial<RecordOf<Entity>>,
  ): Promise<RecordOf<Entity>> {
    return this.database.runTransaction(transaction =>
      updateRecord(transaction, entity, id, changes),
    );
  }

  addPatient(overrides?: Partial<Patient>): Promise<Patient> {
    return this.storeRecord('patient', buildPatient(overrides));
  }

  /** Plans no visit. Without overrides.patientId, the prescription is for a new patient. */
  async addPrescription(
    actCodes: string[],
    overrides: Partial<Prescription> = {},
  ): Promise<Prescription> {
    const patientId = overrides.patientId ?? (await this.addPatient()).id;
    const acts = actCodes.map(actCode => buildPrescribedAct({ actCode }));
    const defaults = {
      acts,
      photoIds: [createId()],
      requiresDailyCare: true,
    };
    return this.storeRecord(
      'prescription',
      buildPrescription(patientId, { ...defaults, ...overrides }),
    );
  }

  /** Plans a visit with every act of prescription, and the flat travel allowance. */
  planVisit(
    prescription: Prescription,
    overrides?: Partial<Visit>,
  ): Promise<Visit> {
    const plannedActs = prescription.acts.map(({ actCode }) => ({
      actCode,
      prescriptionId: prescription.id,
    }));
    const travel = { zone: 'plain', roundTripKm: 0 } as const;
    return this.storeRecord(
      'visit',
      buildVisit(prescription.patientId, { plannedActs, travel, ...overrides }),
    );
  }

  /** Validates the planned acts at the planned time, and returns the invoice's id. */
  async validatePlannedVisit({
    id,
    plannedActs,
    plannedAt,
  }: Visit): Promise<string> {
    await this.changeRecord('visit', id, {
      performedActs: plannedActs,
      performedAt: plannedAt,
    });
    return this.runAction(validateVisit, id);
  }

  async billVisit(
    prescription: Prescription,
    overrides?: Partial<Visit>,
  ): Promise<string> {
    return this.validatePlannedVisit(
      await this.planVisit(prescription, overrides),
    );
  }

  async sendVisit(
    prescription: Prescription,
    overrides?: Partial<Visit>,
  ): Promise<string> {
    const invoiceId = await this.billVisit(prescription, overrides);
    await this.runAction(queueInvoice, invoiceId);
    return invoiceId;
  }

  getInvoice(invoiceId: string): Promise<Invoice> {
    return getRecord(this.database.reader, 'invoice', invoiceId);
  }

  async listPaidLines(invoiceId: string): Promise<string[]> {
    return formatPaidLines(await this.getInvoice(invoiceId));
  }

  reviewInvoice(invoiceId: string): Promise<InvoiceReview> {
    return reviewInvoice(this.database.reader, invoiceId, this.now);
  }

  async listFindingCodes(invoiceId: string): Promise<FindingCode[]> {
    return (await this.reviewInvoice(invoiceId)).findings.map(
      ({ code }) => code,
    );
  }

  /** Bills a visit, and returns the findings shown at the bedside, each as `severity code`. */
  async checkVisit(
    prescription: Prescription,
    overrides?: Partial<Visit>,
  ): Promise<string[]> {
    const visit = await this.planVisit(prescription, overrides);
    this.now = visit.plannedAt;
    const { findings } = await this.reviewInvoice(
      await this.validatePlannedVisit(visit),
    );
    return findings.map(({ severity, code }) => `${severity} ${code}`);
  }
}

export async function openBillingFixture(
  profile?: Partial<Profile>,
): Promise<BillingFixture> {
  const database = await openMemoryDatabase();
  await database.runTransaction(async transaction => {
    await insertRecord(
      transaction,
      'profile',
      buildProfile(createId(), profile),
    );
    await replaceTariffTables(transaction, loadTariffTables(), 'fixture');
  });
  return new BillingFixture(database);
}

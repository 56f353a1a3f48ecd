import { recordDirectPayment } from '../../src/actions/claims/manualPayments';
import type { Invoice } from '../../src/api/schema';
import { listClaimsByStatus } from '../../src/database/repositories/claimLists';
import { sumUnmatchedPayments } from '../../src/database/repositories/unmatchedPayments';
import { countDaysBetween } from '../../src/domain/dates';
import type { LocalDate } from '../../src/domain/dates';
import { groupBy } from '../../src/domain/groupBy';
import type { FakeGateway } from '../gateway/startFakeGateway';
import type { HeadlessApp } from '../node/startHeadlessApp';
import { waitUntil } from '../stack/waitUntil';
import { billPastVisits } from './billPastVisits';

const MAX_CLAIM_COUNT = 10_000;
const DAYS_TO_ACKNOWLEDGEMENT = 2;
const DAYS_TO_PAYMENT = 3;
const INGESTION_TIMEOUT_MS = 120_000;

function listIds(invoices: Invoice[]): string[] {
  return invoices.map(invoice => invoice.id);
}

/** The ways in which a claim goes wrong. Each happens to one invoice. */
function listIncidents(
  gateway: FakeGateway,
  paidOn: LocalDate,
): ((invoiceIds: string[]) => void)[] {
  return [
    // No payer answers.
    () => {},
    invoiceIds => gateway.payClaims({ invoiceIds, paidOn, payer: 'fund' }),
    invoiceIds => {
      gateway.payClaims({ invoiceIds, paidOn, payer: 'complementary' });
      gateway.payClaims({
        invoiceIds,
        paidOn,
        payer: 'fund',
        amountCents: 165,
      });
    },
    invoiceIds => {
      gateway.payClaims({ invoiceIds, paidOn });
      gateway.payClaims({
        invoiceIds,
        paidOn,
        payer: 'fund',
        amountCents: -165,
      });
    },
    invoiceIds =>
      gateway.rejectClaims({
        invoiceIds,
        payer: 'fund',
        rejectCode: '0460 051',
      }),
    invoiceIds => {
      gateway.payClaims({ invoiceIds, paidOn, payer: 'fund' });
      gateway.rejectClaims({
        invoiceIds,
        payer: 'complementary',
        rejectCode: 'R12',
        rejectText: 'Droits fermés à la date des soins',
      });
    },
  ];
}

/** Pays invoices, oldest first, except for the incidents. */
function emitPayerAnswers(
  gateway: FakeGateway,
  invoices: Invoice[],
  today: LocalDate,
): void {
  const incidents = listIncidents(gateway, today);
  const twoPayerInvoices = invoices.filter(
    invoice => invoice.complementaryShareCents > 0,
  );
  const stride = Math.floor(twoPayerInvoices.length / incidents.length);
  const incidentInvoices = twoPayerInvoices
    .filter((_invoice, index) => index % stride === 0)
    .slice(0, incidents.length);
  incidentInvoices.forEach((invoice, index) =>
    incidents[index]?.([invoice.id]),
  );

  const otherInvoices = invoices.filter(
    invoice => !incidentInvoices.includes(invoice),
  );
  for (const dayInvoices of groupBy(
    otherInvoices,
    invoice => invoice.careDate,
  ).values()) {
    gateway.payClaims({ invoiceIds: listIds(dayInvoices), paidOn: today });
  }
}

/** Bills the practice's past days, and has the payers answer so that there are claims in every state. */
export async function seedClaims(
  { runtime }: HeadlessApp,
  gateway: FakeGateway,
  today: LocalDate,
): Promise<void> {
  const { reader } = runtime.database;
  const invoices = await runtime.runAction(async context => {
    await billPastVisits(context, today);
    const queued = await listClaimsByStatus(
      context.transaction,
      'queued',
      MAX_CLAIM_COUNT,
    );
    // Before the commit, which starts a sync.
    gateway.updateSettings({ blockedInvoiceIds: listIds(queued.slice(0, 1)) });
    return queued.slice(1).reverse();
  });
  await runtime.sync.synchronize();

  const listOlderThan = (dayCount: number): Invoice[] =>
    invoices.filter(
      invoice => countDaysBetween(invoice.careDate, today) >= dayCount,
    );
  gateway.holdClaims({ invoiceIds: listIds(invoices) });
  gateway.acknowledgeClaims({
    invoiceIds: listIds(listOlderThan(DAYS_TO_ACKNOWLEDGEMENT)),
  });
  emitPayerAnswers(gateway, listOlderThan(DAYS_TO_PAYMENT), today);
  for (const { id, patientShareCents, careDate } of listOlderThan(
    DAYS_TO_PAYMENT,
  )) {
    if (patientShareCents > 0) {
      await runtime.runAction(recordDirectPayment, id, {
        payer: 'patient',
        amountCents: patientShareCents,
        method: 'cheque',
        paidOn: careDate,
      });
    }
  }

  const { id: nurseId } = await reader
    .selectFrom('profile')
    .select('id')
    .executeTakeFirstOrThrow();
  gateway.emitRemittance({
    nurseId,
    payer: 'fund',
    paidOn: today,
    items: [{ number: 90_417, revision: 1, amountCents: 1260 }],
  });
  await waitUntil(
    'the last gateway event has reached the phone',
    async () => {
      await runtime.sync.synchronize();
      return (await sumUnmatchedPayments(reader)).paymentCount > 0;
    },
    INGESTION_TIMEOUT_MS,
  );
}

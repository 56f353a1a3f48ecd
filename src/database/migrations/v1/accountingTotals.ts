// Triggers keep monthly totals, so that Accounting does not scan a year of payments and invoices.

type TriggerRow = 'old' | 'new';

const SIGNS: Record<TriggerRow, string> = { old: '-', new: '+' };

function adjustReceiptTotal(row: TriggerRow): string {
  const sign = SIGNS[row];
  return `insert into receiptTotal
    values (substr(${row}.paidOn, 1, 7), ${row}.payer, ${sign}${row}.amountCents, ${sign}min(${row}.amountCents, 0))
    on conflict do update set
      amountCents = amountCents + excluded.amountCents,
      recoveredCents = recoveredCents + excluded.recoveredCents;`;
}

function adjustBillingTotal(row: TriggerRow): string {
  const signedRow = SIGNS[row] + row;
  return `insert into billingTotal
    select substr(${row}.careDate, 1, 7), ${signedRow}.totalCents, ${signedRow}.distanceMetres, ${signedRow}.distanceCents
    where ${row}.status != 'draft' or ${row}.number is not null
    on conflict do update set
      totalCents = totalCents + excluded.totalCents,
      distanceMetres = distanceMetres + excluded.distanceMetres,
      distanceCents = distanceCents + excluded.distanceCents;`;
}

function createTriggers(
  table: string,
  adjustTotal: (row: TriggerRow) => string,
): string[] {
  return [
    `create trigger ${table}_total_inserted after insert on ${table} begin ${adjustTotal('new')} end`,
    `create trigger ${table}_total_updated after update on ${table} begin ${adjustTotal('old')} ${adjustTotal('new')} end`,
    `create trigger ${table}_total_deleted after delete on ${table} begin ${adjustTotal('old')} end`,
  ];
}

export const accountingTotalsStatements: string[] = [
  `create table receiptTotal (
    month text not null,
    payer text not null,
    amountCents integer not null,
    recoveredCents integer not null,
    primary key (month, payer)
  ) strict, without rowid`,
  `create table billingTotal (
    month text primary key,
    totalCents integer not null,
    distanceMetres integer not null,
    distanceCents integer not null
  ) strict, without rowid`,
  'create index remittance_unreconciled on remittance (paidOn) where reconciledOn is null',
  ...createTriggers('payment', adjustReceiptTotal),
  ...createTriggers('invoice', adjustBillingTotal),
];

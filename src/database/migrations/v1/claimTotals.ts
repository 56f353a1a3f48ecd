// Triggers keep the counts, totals and unpaid invoices, so that reading them does not scan the history.

type TriggerRow = 'old' | 'new';

function adjustInvoiceTotals(row: TriggerRow): string {
  const sign = row === 'new' ? '+' : '-';
  return `update claimTotal
    set invoiceCount = invoiceCount ${sign} 1, totalCents = totalCents ${sign} ${row}.totalCents
    where list = ${row}.status or (list = 'paperSheet'
      and ${row}.mode = 'degraded' and ${row}.paperSheetSentOn is null and ${row}.number is not null);`;
}

function refreshUnpaidInvoice(invoiceId: string): string {
  return `delete from unpaidInvoice where invoiceId = ${invoiceId};
    insert into unpaidInvoice select * from invoiceBalance where invoiceId = ${invoiceId} and dueCents > 0;`;
}

/** One payer's overpayment does not settle another's share. */
function selectDueCents(payer: string): string {
  return `max(0, ${payer}DueCents - (
    select coalesce(sum(amountCents), 0) from payment
    where invoiceId = invoice.id and payer = '${payer}' and not isMatched
  ))`;
}

export const claimTotalsStatements: string[] = [
  `create table claimTotal (
    list text not null,
    invoiceCount integer not null default 0,
    totalCents integer not null default 0
  ) strict`,
  `insert into claimTotal (list) values
    ('draft'), ('queued'), ('sent'), ('acknowledged'), ('rejected'), ('paid'), ('unpaid'), ('paperSheet')`,
  `create table unpaidInvoice (
    invoiceId text primary key,
    careDate text not null,
    dueCents integer not null
  ) strict`,
  'create index unpaidInvoice_careDate on unpaidInvoice (careDate, invoiceId)',
  `create view invoiceBalance as
    select id as invoiceId, careDate,
      ${selectDueCents('fund')} + ${selectDueCents('complementary')} + ${selectDueCents('patient')} as dueCents
    from invoice where status != 'draft' or number is not null`,

  `create trigger invoice_inserted after insert on invoice
    begin ${adjustInvoiceTotals('new')} end`,
  `create trigger invoice_inserted_with_balance after insert on invoice
    when max(new.fundDueCents, new.complementaryDueCents, new.patientDueCents) > 0
    begin ${refreshUnpaidInvoice('new.id')} end`,
  `create trigger invoice_updated after update on invoice
    begin ${adjustInvoiceTotals('old')} ${adjustInvoiceTotals('new')} ${refreshUnpaidInvoice('new.id')} end`,
  `create trigger invoice_deleted after delete on invoice
    begin ${adjustInvoiceTotals('old')} ${refreshUnpaidInvoice('old.id')} end`,

  `create trigger payment_inserted after insert on payment when not new.isMatched
    begin ${refreshUnpaidInvoice('new.invoiceId')} end`,
  `create trigger payment_updated after update on payment when not old.isMatched or not new.isMatched
    begin ${refreshUnpaidInvoice('old.invoiceId')} ${refreshUnpaidInvoice('new.invoiceId')} end`,
  `create trigger payment_deleted after delete on payment when not old.isMatched
    begin ${refreshUnpaidInvoice('old.invoiceId')} end`,

  `create trigger unpaidInvoice_inserted after insert on unpaidInvoice begin
    update claimTotal set invoiceCount = invoiceCount + 1, totalCents = totalCents + new.dueCents where list = 'unpaid';
  end`,
  `create trigger unpaidInvoice_deleted after delete on unpaidInvoice begin
    update claimTotal set invoiceCount = invoiceCount - 1, totalCents = totalCents - old.dueCents where list = 'unpaid';
  end`,
];

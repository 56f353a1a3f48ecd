export const visitsStatements: string[] = [
  `create table visit (
    id text primary key,
    patientId text not null,
    slotAt text,
    plannedAt text not null,
    status text not null,
    plannedActs text not null,
    performedActs text not null,
    givenTreatments text not null,
    performedAt text,
    careLocation text not null,
    travel text,
    isUrgent integer not null,
    isPinned integer not null,
    tourMove text,
    note text,
    skipReason text,
    validatedAt text,
    invoiceId text
  ) strict`,
  'create index visit_plannedAt on visit (plannedAt)',
  'create index visit_performedAt on visit (performedAt)',
  'create index visit_patientId on visit (patientId, plannedAt)',
  'create index visit_slotAt on visit (patientId, slotAt)',
  'create index visit_patientId_performedAt on visit (patientId, performedAt)',
  'create index visit_invoiceId on visit (patientId, invoiceId)',
  'create index visit_status on visit (status, plannedAt)',
  `create table unfinishedQuickBill (
    id text primary key,
    patientId text,
    input text not null
  ) strict`,
  `create trigger unfinishedQuickBill_erase after delete on patient begin
    delete from unfinishedQuickBill where patientId = old.id;
  end`,
];

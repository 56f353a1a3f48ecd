export const syncStatements: string[] = [
  `create table outbox (
    sequence integer primary key autoincrement,
    id text not null unique,
    entity text not null,
    recordId text not null,
    operation text not null,
    fields text not null,
    previous text,
    refusal text
  ) strict`,
  'create index outbox_record on outbox (recordId, entity, refusal)',
  'create index outbox_refused on outbox (sequence) where refusal is not null',
  `create table tombstone (
    entity text not null,
    recordId text not null,
    primary key (entity, recordId)
  ) strict, without rowid`,
  `create table pushedInvoice (
    patientId text not null,
    invoiceId text not null,
    primary key (patientId, invoiceId)
  ) strict, without rowid`,
  'create table databaseIdentity (id text not null) strict',
  'insert into databaseIdentity values (lower(hex(randomblob(16))))',
];

export const syncStatements: string[] = [
  `create table outbox (
    sequence integer primary key autoincrement,
    id text not null unique,
    entity text not null,
    recordId text not null,
    operation text not null,
    fields text not null,
    refusal text
  ) strict`,
  'create index outbox_record on outbox (recordId, entity)',
];

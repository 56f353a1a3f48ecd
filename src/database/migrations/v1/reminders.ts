export const remindersStatements: string[] = [
  `create table reminder (
    id text primary key,
    patientId text,
    kind text not null,
    subjectId text,
    text text not null,
    dueAt text not null,
    auto integer not null,
    done integer not null
  ) strict`,
  'create index reminder_done on reminder (done, dueAt)',
  'create index reminder_patientId on reminder (patientId)',
];

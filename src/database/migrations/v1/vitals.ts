export const vitalsStatements: string[] = [
  `create table vitalSign (
    id text primary key,
    visitId text not null,
    patientId text not null,
    measuredAt text not null,
    type text not null,
    value real not null,
    source text not null
  ) strict`,
  'create index vitalSign_visitId on vitalSign (visitId)',
  'create index vitalSign_patientId on vitalSign (patientId, type, measuredAt)',
];

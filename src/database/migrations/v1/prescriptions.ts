export const prescriptionsStatements: string[] = [
  `create table prescription (
    id text primary key,
    patientId text not null,
    prescriberId text not null,
    prescriberName text,
    issuedOn text not null,
    startOn text not null,
    durationDays integer not null,
    status text not null,
    endedOn text,
    exemption text,
    requiresNightCare integer not null,
    requiresDailyCare integer not null,
    hasPriorAgreement integer not null,
    careLocation text not null,
    acts text not null,
    treatments text not null,
    suspensions text not null,
    photoIds text not null,
    createdAt text not null,
    endOn text not null
  ) strict`,
  'create index prescription_patientId on prescription (patientId, endOn)',
  'create index prescription_endOn on prescription (endOn)',
  'create index prescription_createdAt on prescription (createdAt)',
  `create table pendingPlan (
    patientId text not null,
    fromDate text not null,
    primary key (patientId, fromDate)
  ) strict`,
];

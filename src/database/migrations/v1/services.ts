import { accountingTotalsStatements } from './accountingTotals';

export const servicesStatements: string[] = [
  `create table serviceActivation (
    id text primary key,
    service text not null,
    active integer not null,
    since text not null,
    careTimings text not null
  ) strict`,
  `create table expense (
    id text primary key,
    category text not null,
    label text not null,
    amountCents integer not null,
    spentOn text not null
  ) strict`,
  'create index expense_spentOn on expense (spentOn)',
  `create table teleconsultation (
    id text primary key,
    patientId text not null,
    visitId text not null,
    doctorName text not null,
    videoUrl text,
    consentedAt text,
    outcome text
  ) strict`,
  'create index teleconsultation_visitId on teleconsultation (visitId)',
  'create index teleconsultation_patientId on teleconsultation (patientId)',
  ...accountingTotalsStatements,
];

export const profileStatements: string[] = [
  `create table profile (
    id text primary key,
    firstName text not null,
    lastName text not null,
    professionalId text not null,
    billingId text not null,
    rpps text,
    postcode text not null,
    zone text not null,
    coordinates text
  ) strict`,
  'create table databaseOwner (nurseId text primary key, email text not null) strict',
];

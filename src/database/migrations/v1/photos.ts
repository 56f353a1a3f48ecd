export const photosStatements: string[] = [
  `create table storedPhoto (
    photoId text primary key,
    prescriptionId text,
    status text not null,
    storedAt text not null
  ) strict`,
  'create index storedPhoto_status on storedPhoto (status, storedAt)',
];

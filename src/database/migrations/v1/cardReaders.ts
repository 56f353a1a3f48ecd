export const cardReadersStatements: string[] = [
  `create table cardReader (
    id text primary key,
    serial text not null,
    status text not null,
    lastSeenAt text not null
  ) strict`,
];

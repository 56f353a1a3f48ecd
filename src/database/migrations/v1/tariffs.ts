export const tariffsStatements: string[] = [
  `create table tariffTable (
    publicationIndex integer primary key,
    version text not null,
    territory text not null,
    validFrom text not null,
    listEtag text not null,
    content text not null
  ) strict`,
];

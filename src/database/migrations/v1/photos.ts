export const photosStatements: string[] = [
  `create table photoUpload (
    photoId text primary key,
    prescriptionId text not null,
    refusalStatus integer
  ) strict`,
];

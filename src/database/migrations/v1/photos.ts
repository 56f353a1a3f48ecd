export const photosStatements: string[] = [];

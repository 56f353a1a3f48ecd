export const tariffsStatements: string[] = [];

export const supportStatements: string[] = [];

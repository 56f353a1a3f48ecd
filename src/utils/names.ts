export interface PersonName {
  firstName: string;
  lastName: string;
}

export function formatFullName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`;
}

export function formatInitials({ firstName, lastName }: PersonName): string {
  return [firstName, lastName]
    .map(name => [...name][0] ?? '')
    .join('')
    .toUpperCase();
}

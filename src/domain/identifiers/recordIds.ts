import { v4, v5 } from 'uuid';

// Stored ids depend on this value; it must never change.
const CHEVET_NAMESPACE = '5f0c6f0e-6d0b-4b59-9a55-3c1f6f1c7e21';

export function createId(): string {
  return v4();
}

/** Returns the id of a generated record, the same on every phone for the same parts. */
export function deriveId(...parts: string[]): string {
  return v5(parts.join('/'), CHEVET_NAMESPACE);
}

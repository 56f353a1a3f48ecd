import type { i18n as I18n } from 'i18next';
import type { en } from './en';

type WithoutPluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'other'}`
  ? Stem
  : Key;

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

type Namespaces = typeof en;

/** A translation key with its namespace, such as `common:errors.network`. */
export type MessageKey = {
  [
    Namespace in keyof Namespaces
  ]: `${Namespace}:${KeyPaths<Namespaces[Namespace]>}`;
}[keyof Namespaces];

export type MessageValues = Record<string, string | number>;

/** Translates a key that code outside the screens has chosen. */
export function translateMessage(
  i18n: I18n,
  messageKey: MessageKey,
  values: MessageValues = {},
): string {
  const translate = i18n.t as (key: string, options: MessageValues) => string;
  return translate(messageKey, values);
}

/** A refusal that the nurse can act on. useTask shows its message. */
export class UserFacingError extends Error {
  constructor(
    readonly messageKey: MessageKey,
    readonly values: MessageValues = {},
  ) {
    super(messageKey);
  }
}

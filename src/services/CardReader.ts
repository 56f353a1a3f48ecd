export type CardReaderFailure =
  'permission_denied' | 'bluetooth_off' | 'not_paired' | 'absent' | 'faulty';

export interface CardHolder {
  lastName: string;
  firstName: string;
  /** YYYY-MM-DD, or null when the card's value is not a calendar date. */
  birthDate: string | null;
  ssn: string;
  fundCode?: string;
}

export type PairResult =
  { outcome: 'paired'; serial: string } | { outcome: CardReaderFailure };

export type CardReadResult =
  | { outcome: 'read'; holders: CardHolder[] }
  | { outcome: 'no_card' | 'unreadable_card' | CardReaderFailure };

export type CardSlotStatus = 'card_inserted' | 'no_card' | CardReaderFailure;

/** A Bluetooth reader of the Carte Vitale. */
export interface CardReader {
  pairReader(): Promise<PairResult>;
  readCard(): Promise<CardReadResult>;
  /** Never prompts for a permission. */
  getStatus(): Promise<CardSlotStatus>;
}

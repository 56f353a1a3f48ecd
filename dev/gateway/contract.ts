// The messages of server/api/gateway.openapi.yaml.
import type { Invoice } from '../../src/api/schema';

export type Insurer = 'fund' | 'complementary';

export interface Share {
  payer: Insurer;
  amountCents: number;
}

export interface Submission extends Pick<
  Invoice,
  'revision' | 'mode' | 'totalCents' | 'patient' | 'prescriptions' | 'lines'
> {
  nurseId: string;
  number: number;
  invoiceId: string;
  professionalId: string;
  billingId: string;
  shares: Share[];
}

export interface RemittanceItem {
  number: number;
  revision: number;
  amountCents: number;
}

export interface GatewayEvent {
  id: string;
  type: 'acknowledged' | 'rejected' | 'remittance';
  nurseId: string;
  payer: Insurer;
  occurredAt: string;
  number?: number;
  revision?: number;
  rejectCode?: string;
  rejectText?: string;
  remittance?: {
    reference: string;
    paidOn: string;
    amountCents: number;
    items: RemittanceItem[];
  };
}

export interface EventPage {
  events: GatewayEvent[];
  cursor: string;
  hasMore: boolean;
}

import type { RegisteredStep } from './createStepRunner';
import { exchangeRecords, pushPendingRecords } from './exchangeRecords';
import { pullHistory } from './pullHistory';
import { reconcileVisitPlans } from './reconcileVisitPlans';
import { refreshTariffs } from './refreshTariffs';
import { sendInvoices } from './sendInvoices';
import { refreshTickets } from './support/refreshTickets';
import { sendSupportItems } from './support/sendSupportItems';
import { transferPhotos } from './transferPhotos';

const MINUTE_MS = 60_000;

/** In order. Besides exchangeRecords, a step without a schedule makes no request unless it has work. */
export const SYNC_STEPS: RegisteredStep[] = [
  { run: exchangeRecords },
  { run: reconcileVisitPlans },
  { run: pushPendingRecords },
  { run: sendInvoices },
  { run: refreshTariffs, schedule: { intervalMs: 60 * MINUTE_MS } },
  { run: sendSupportItems },
  {
    run: refreshTickets,
    schedule: { intervalMs: 5 * MINUTE_MS, topic: 'support' },
  },
  { run: transferPhotos },
  { run: pullHistory },
];

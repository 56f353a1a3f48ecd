import type { RegisteredStep } from './createStepRunner';
import { exchangeRecords, pushPendingRecords } from './exchangeRecords';
import { pullHistory } from './pullHistory';
import { reconcileDrafts } from './reconcileDrafts';
import { reconcileVisitPlans } from './reconcileVisitPlans';
import { refreshTariffs } from './refreshTariffs';
import { sendInvoices } from './sendInvoices';
import { refreshWebinarReminders } from './support/downloadContent';
import { refreshTickets } from './support/refreshTickets';
import { sendSupportItems } from './support/sendSupportItems';
import type { SyncStep } from './SyncStep';
import { transferPhotos } from './transferPhotos';

const MINUTE_MS = 60_000;

/** One step, since reconciling needs a complete pull. */
const synchronizeRecords: SyncStep = async context => {
  await exchangeRecords(context);
  await reconcileVisitPlans(context);
  await reconcileDrafts(context);
  await pushPendingRecords(context);
};

/** In order. After the first, a step without a schedule makes no request unless it has work. */
export const SYNC_STEPS: RegisteredStep[] = [
  { run: synchronizeRecords },
  { run: sendInvoices },
  { run: refreshTariffs, schedule: { intervalMs: 60 * MINUTE_MS } },
  { run: sendSupportItems },
  {
    run: refreshTickets,
    schedule: { intervalMs: 5 * MINUTE_MS, topic: 'support' },
  },
  { run: refreshWebinarReminders, schedule: { intervalMs: 60 * MINUTE_MS } },
  { run: transferPhotos },
  { run: pullHistory },
];

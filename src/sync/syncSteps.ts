import type { RegisteredStep } from './createStepRunner';
import { exchangeRecords, pushPendingRecords } from './exchangeRecords';
import { pullHistory } from './pullHistory';
import { reconcileVisitPlans } from './reconcileVisitPlans';
import { sendSupportItems } from './support/sendSupportItems';
import { transferPhotos } from './transferPhotos';

/** In order. Besides exchangeRecords, a step without a schedule makes no request unless it has work. */
export const SYNC_STEPS: RegisteredStep[] = [
  { run: exchangeRecords },
  { run: reconcileVisitPlans },
  { run: pushPendingRecords },
  { run: sendSupportItems },
  { run: transferPhotos },
  { run: pullHistory },
];

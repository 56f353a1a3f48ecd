import { accountScreens } from './accountRoutes';
import type { AccountRoutes } from './accountRoutes';
import { billingScreens } from './billingRoutes';
import type { BillingRoutes } from './billingRoutes';
import { claimScreens } from './claimRoutes';
import type { ClaimRoutes } from './claimRoutes';
import { dataTransferScreens } from './dataTransferRoutes';
import type { DataTransferRoutes } from './dataTransferRoutes';
import { deviceScreens } from './deviceRoutes';
import type { DeviceRoutes } from './deviceRoutes';
import { patientScreens } from './patientRoutes';
import type { PatientRoutes } from './patientRoutes';
import { roundScreens } from './roundRoutes';
import type { RoundRoutes } from './roundRoutes';
import { serviceScreens } from './serviceRoutes';
import type { ServiceRoutes } from './serviceRoutes';
import { supportScreens } from './supportRoutes';
import type { SupportRoutes } from './supportRoutes';
import { syncScreens } from './syncRoutes';
import type { SyncRoutes } from './syncRoutes';

export type SignedInRoutes = AccountRoutes &
  BillingRoutes &
  ClaimRoutes &
  DataTransferRoutes &
  DeviceRoutes &
  PatientRoutes &
  RoundRoutes &
  ServiceRoutes &
  SupportRoutes &
  SyncRoutes;

export const signedInScreens = {
  ...accountScreens,
  ...billingScreens,
  ...claimScreens,
  ...dataTransferScreens,
  ...deviceScreens,
  ...patientScreens,
  ...roundScreens,
  ...serviceScreens,
  ...supportScreens,
  ...syncScreens,
};

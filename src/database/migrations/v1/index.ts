import { cardReadersStatements } from './cardReaders';
import { claimsStatements } from './claims';
import { patientsStatements } from './patients';
import { photosStatements } from './photos';
import { prescriptionsStatements } from './prescriptions';
import { profileStatements } from './profile';
import { remindersStatements } from './reminders';
import { servicesStatements } from './services';
import { supportStatements } from './support';
import { syncStatements } from './sync';
import { tariffsStatements } from './tariffs';
import { visitsStatements } from './visits';
import { vitalsStatements } from './vitals';

export const version1Statements: string[] = [
  ...syncStatements,
  ...profileStatements,
  ...patientsStatements,
  ...prescriptionsStatements,
  ...photosStatements,
  ...visitsStatements,
  ...tariffsStatements,
  ...claimsStatements,
  ...vitalsStatements,
  ...remindersStatements,
  ...cardReadersStatements,
  ...servicesStatements,
  ...supportStatements,
];

import common from './common.json';
import accounting from './accounting.json';
import auth from './auth.json';
import billing from './billing.json';
import cardReader from './cardReader.json';
import claims from './claims.json';
import dataTransfer from './dataTransfer.json';
import discover from './discover.json';
import patients from './patients.json';
import prescriptions from './prescriptions.json';
import reminders from './reminders.json';
import round from './round.json';
import settings from './settings.json';
import sync from './sync.json';
import support from './support.json';
import teleconsultation from './teleconsultation.json';
import tour from './tour.json';
import visit from './visit.json';
import vitals from './vitals.json';
import type { en } from '../en';

export const fr: typeof en = {
  common,
  accounting,
  auth,
  billing,
  cardReader,
  claims,
  dataTransfer,
  discover,
  patients,
  prescriptions,
  reminders,
  round,
  settings,
  sync,
  support,
  teleconsultation,
  tour,
  visit,
  vitals,
};

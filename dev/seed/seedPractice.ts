import { toLocalDateTime, getDatePart } from '../../src/domain/dates';
import type { LocalDateTime } from '../../src/domain/dates';
import { signUpNurse } from '../node/signUpNurse';
import type { TestNurse } from '../node/signUpNurse';
import { startHeadlessApp } from '../node/startHeadlessApp';
import type { Backend } from '../stack/startBackend';
import { seedClaims } from './seedClaims';
import { seedContent } from './seedContent';
import { seedPatients } from './seedPatients';
import { seedServices } from './seedServices';
import { TEST_LOGIN } from './testLogin';

/** Creates the test login and her practice, through the app's own actions and the public API. */
export async function seedPractice(
  backend: Backend,
  now: LocalDateTime = toLocalDateTime(new Date()),
): Promise<TestNurse> {
  const today = getDatePart(now);
  await seedContent(backend, today);
  const nurse = await signUpNurse(backend.url, TEST_LOGIN);
  const app = await startHeadlessApp(nurse, { now });
  try {
    const [patient] = await seedPatients(app.runtime, today);
    await seedClaims(app, backend.gateway, today);
    await seedServices(app.runtime, patient!.id, today);
  } finally {
    await app.runtime.close();
  }
  return nurse;
}

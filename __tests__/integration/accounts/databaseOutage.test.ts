import { signUpNurse } from '../../../dev/node/signUpNurse';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { startDatabaseProxy } from './startDatabaseProxy';

const backend = setUpBackend();
let proxy;
let instance;

beforeEach(async () => {
  proxy = await startDatabaseProxy(backend.databaseUrl);
  instance = await backend.startInstance(undefined, {
    DATABASE_URL: proxy.databaseUrl,
  });
});

afterEach(() => proxy.stop());

test('scenario 20: a token check without PostgreSQL answers 503 and she stays signed in', async () => {
  const { runtime } = await openApp(await signUpNurse(instance.url));

  proxy.stop();

  await expect(runtime.sync.synchronize()).rejects.toMatchObject({
    status: 503,
  });
  expect(runtime.authStore.getState().session).not.toBeNull();
});

test('an instance without PostgreSQL is alive but not ready', async () => {
  proxy.stop();

  expect((await fetch(`${instance.url}/healthz`)).status).toBe(200);
  expect((await fetch(`${instance.url}/readyz`)).status).toBe(503);
});

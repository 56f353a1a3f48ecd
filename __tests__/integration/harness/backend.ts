import { startTemporaryBackend } from '../../../dev/stack/startBackend';
import type { Backend, BackendOptions } from '../../../dev/stack/startBackend';

/** Gives the test file its own backend. The returned object is filled in before the first test. */
export function setUpBackend(options?: BackendOptions): Backend {
  const backend = {} as Backend;
  beforeAll(async () => {
    Object.assign(backend, await startTemporaryBackend(options));
  });
  afterAll(() => backend.stop?.());
  return backend;
}

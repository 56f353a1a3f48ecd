import { test as baseTest, expect } from '@playwright/test';
import { checkPrerequisites } from '../../dev/stack/checkPrerequisites';
import { buildServer } from '../../dev/stack/goServer';
import { startTemporaryBackend } from '../../dev/stack/startBackend';
import type { Backend } from '../../dev/stack/startBackend';
import { startPreview } from '../../dev/stack/startPreview';
import type { Preview } from '../../dev/stack/startPreview';

const FIRST_PREVIEW_PORT = 5200;
const BUILD_TIMEOUT_MS = 600_000;

export const test = baseTest.extend<{}, { backend: Backend; preview: Preview }>(
  {
    backend: [
      async ({}, provide) => {
        await checkPrerequisites();
        await buildServer();
        const backend = await startTemporaryBackend();
        await provide(backend);
        await backend.stop();
      },
      { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
    ],
    preview: [
      async ({ backend }, provide) => {
        const preview = await startPreview(backend, FIRST_PREVIEW_PORT);
        await provide(preview);
        await preview.stop();
      },
      { scope: 'worker' },
    ],
    // An uncaught exception in the page fails the test.
    async page({ page }, provide) {
      const pageErrors = [];
      page.on('pageerror', error => pageErrors.push(error.message));
      await provide(page);
      expect(pageErrors).toEqual([]);
    },
  },
);

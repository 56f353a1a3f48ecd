import { rm } from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import { TEST_AGENT } from './seed/seedContent';
import { seedPractice } from './seed/seedPractice';
import { TEST_LOGIN } from './seed/testLogin';
import { checkPrerequisites } from './stack/checkPrerequisites';
import { buildServer } from './stack/goServer';
import { listDatabases, runSql } from './stack/postgres';
import { runCommand } from './stack/runCommand';
import { DATABASE_URL, LOOPBACK_HOST } from './stack/settings';
import { getDataDirectory, startBackend } from './stack/startBackend';
import type { Backend } from './stack/startBackend';
import { startMetro } from './stack/startMetro';
import { startPreview } from './stack/startPreview';
import type { Preview } from './stack/startPreview';

const SERVER_PORT = 8080;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;
/** 0.0.0.0 lets a phone on the same network reach the server and Metro. */
const HOST = process.env.DEV_HOST ?? LOOPBACK_HOST;

async function checkPortIsFree(port: number): Promise<void> {
  if ((await getPort({ host: HOST, port })) !== port) {
    throw new Error(
      `port ${port} is in use; stop the program that listens on it`,
    );
  }
}

async function startDevelopmentBackend(): Promise<Backend> {
  const name =
    decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1)) || 'chevet_dev';
  const dataDirectory = getDataDirectory(name);
  if (!(await listDatabases()).includes(name)) {
    // Photos and gateway state belong to the database that was dropped.
    await rm(dataDirectory, { recursive: true, force: true });
  }
  return startBackend(name, {
    host: HOST,
    port: SERVER_PORT,
    gateway: { statePath: path.join(dataDirectory, 'gateway.json') },
    onMail: ({ to, subject, text }) =>
      console.log(`\nMail to ${to}: ${subject}\n${text}`),
  });
}

async function seedOnce(backend: Backend): Promise<void> {
  if (
    (await runSql(backend.databaseUrl, 'SELECT count(*) FROM nurses')) === '0'
  ) {
    console.log('Creating the sample practice');
    await seedPractice(backend);
  }
}

function printAddresses(backend: Backend, preview: Preview): void {
  console.log(`
Chevet is running. Ctrl-C stops it.
  Preview       ${preview.url}
  Test login    ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Agent login   ${TEST_AGENT.email} / ${TEST_AGENT.password}
  Server        ${backend.url} (log: ${path.relative('.', backend.logPath)})
  Metro         http://${LOOPBACK_HOST}:${METRO_PORT}
  Fake gateway  ${backend.gateway.url}
  SMTP sink     ${LOOPBACK_HOST}:${backend.smtpSink.port} (prints mail here)`);
}

runCommand(async () => {
  await checkPrerequisites();
  await checkPortIsFree(SERVER_PORT);
  await checkPortIsFree(METRO_PORT);
  console.log('Building the server');
  await buildServer();

  const interruption = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  const backend = await startDevelopmentBackend();
  const metro = startMetro(HOST, METRO_PORT);
  try {
    await seedOnce(backend);
    const preview = await startPreview(backend, PREVIEW_PORT);
    printAddresses(backend, preview);
    await interruption;
    await preview.stop();
  } finally {
    await Promise.all([metro.stop(), backend.stop()]);
  }
});

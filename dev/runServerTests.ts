import { spawnSync } from 'node:child_process';
import { checkPrerequisites } from './stack/checkPrerequisites';
import { runCommand } from './stack/runCommand';
import { DATABASE_URL, PROJECT_DIRECTORY, REDIS_URL } from './stack/settings';

const TEST_FLAGS = [
  '-race',
  // Instrumenting bcrypt's cipher, which shares no memory, would take most of the suite's time.
  '-gcflags=golang.org/x/crypto/blowfish=-race=false',
  '-timeout=30m',
];

runCommand(async () => {
  await checkPrerequisites();
  const { status } = spawnSync(
    'go',
    ['-C', 'server', 'test', ...TEST_FLAGS, './...', ...process.argv.slice(2)],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, DATABASE_URL, REDIS_URL },
      stdio: 'inherit',
    },
  );
  process.exitCode = status ?? 1;
});

import { createStepRunner } from './createStepRunner';

let time = 0;
const context = { services: { clock: { getNow: () => new Date(time) } } };
const createRunner = (...steps) => createStepRunner(context, steps, () => true);

async function runScheduledStepOnce(run = jest.fn()) {
  const runner = createRunner({
    run,
    schedule: { intervalMs: 1000, topic: 'support' },
  });
  await runner.runSteps().catch(() => {});
  run.mockClear();
  return { run, runner };
}

test('runs the steps that follow a failed one, then reports the failure', async () => {
  const run = jest.fn();
  const runner = createRunner(
    { run: () => Promise.reject(new Error('timeout')) },
    { run },
  );

  await expect(runner.runSteps()).rejects.toThrow('timeout');

  expect(run).toHaveBeenCalledTimes(1);
});

test.each([
  [999, 0],
  [1000, 1],
  [-1000, 1],
])(
  'after %i ms, runs a step scheduled each second %i times',
  async (elapsedMs, expectedCount) => {
    const { run, runner } = await runScheduledStepOnce();
    time += elapsedMs;

    await runner.runSteps();

    expect(run).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ['support', 1],
  ['records', 0],
])(
  'after a %s signal, runs the support step %i times',
  async (topic, expectedCount) => {
    const { run, runner } = await runScheduledStepOnce();
    runner.markDue(topic);

    await runner.runSteps();

    expect(run).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a scheduled step that failed stays due', async () => {
  const { run, runner } = await runScheduledStepOnce(
    jest.fn().mockRejectedValueOnce(new Error('timeout')),
  );

  await runner.runSteps();

  expect(run).toHaveBeenCalledTimes(1);
});

import { serializeRuns } from './serializeRuns';

test('calls made during a run share one later run', async () => {
  const events = [];
  const runner = serializeRuns(async () => {
    events.push('start');
    await new Promise(resolve => setImmediate(resolve));
    events.push('end');
  });
  runner.run();
  await Promise.resolve();

  await Promise.all([runner.run(), runner.run()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a failed run does not fail the next one', async () => {
  const runner = serializeRuns(
    jest.fn().mockRejectedValueOnce(new Error('timeout')),
  );
  await expect(runner.run()).rejects.toThrow('timeout');

  await expect(runner.run()).resolves.toBeUndefined();
});

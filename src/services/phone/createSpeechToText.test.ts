import { createSpeechToText } from './createSpeechToText';

jest.useFakeTimers();

async function startDictation({
  finalEvent = 'onSpeechResults',
  isPermitted = true,
  start = async () => {},
} = {}) {
  const voice = {
    start: jest.fn(start),
    stop: jest.fn(async () => {}),
    destroy: jest.fn(async () => {}),
  };
  const speechToText = createSpeechToText({
    voice,
    finalEvent,
    requestPermission: async () => isPermitted,
  });
  const result = speechToText.recognizeSpeech();
  await jest.advanceTimersByTimeAsync(0);
  return { voice, speechToText, result };
}

test("returns Android's final result", async () => {
  const { voice, result } = await startDictation();

  voice.onSpeechPartialResults({ value: ['pouls 60'] });
  voice.onSpeechResults({ value: ['pouls 72'] });

  expect(await result).toEqual({ outcome: 'recognized', text: 'pouls 72' });
});

test('keeps the last partial result when the final one is empty', async () => {
  const { voice, result } = await startDictation();

  voice.onSpeechPartialResults({ value: ['pouls 72'] });
  voice.onSpeechResults({ value: [] });

  expect(await result).toEqual({ outcome: 'recognized', text: 'pouls 72' });
});

test('returns the last partial result when iOS reports the end', async () => {
  const { voice, result } = await startDictation({ finalEvent: 'onSpeechEnd' });

  voice.onSpeechPartialResults({ value: ['pouls 72'] });
  voice.onSpeechEnd(undefined);

  expect(await result).toEqual({ outcome: 'recognized', text: 'pouls 72' });
});

test('stops the recognizer after a silence', async () => {
  const { voice } = await startDictation({ finalEvent: 'onSpeechEnd' });

  voice.onSpeechPartialResults({ value: ['pouls 72'] });
  await jest.advanceTimersByTimeAsync(2500);

  expect(voice.stop).toHaveBeenCalledTimes(1);
});

test('releases the microphone when the recognizer never answers', async () => {
  const { voice, result } = await startDictation();

  await jest.runAllTimersAsync();

  expect(await result).toEqual({ outcome: 'unrecognized' });
  expect(voice.destroy).toHaveBeenCalledTimes(1);
});

test.each([
  [{ code: '7', message: '7/No match' }, 'unrecognized'],
  [
    { code: 'recognition_fail', message: '1110/No speech detected' },
    'unrecognized',
  ],
  [{ code: '13', message: '13/Language unavailable' }, 'unavailable'],
  [{ code: 'on_device_unavailable' }, 'unavailable'],
])('reports error %j as %s', async (error, outcome) => {
  const { voice, result } = await startDictation();

  voice.onSpeechError({ error });

  expect(await result).toEqual({ outcome });
});

test('reports a phone without an on-device recognizer', async () => {
  const { result } = await startDictation({
    start: () => Promise.reject(new Error('not available')),
  });

  expect(await result).toEqual({ outcome: 'unavailable' });
});

test('does not listen without permission', async () => {
  const { voice, result } = await startDictation({ isPermitted: false });

  expect(await result).toEqual({ outcome: 'permission_denied' });
  expect(voice.start).not.toHaveBeenCalled();
});

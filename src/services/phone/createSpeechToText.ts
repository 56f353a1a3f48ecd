import type Voice from '@react-native-voice/voice';
import type {
  SpeechErrorEvent,
  SpeechResultsEvent,
} from '@react-native-voice/voice';
import type { SpeechResult, SpeechToText } from '../SpeechToText';

const FIRST_WORD_TIMEOUT_MS = 8000;
/** iOS never stops by itself. Nurses pause between two readings. */
const SILENCE_TIMEOUT_MS = 2500;
const FINAL_RESULT_TIMEOUT_MS = 2000;

/** Error messages start with the platform's code: 6 and 7 on Android, 203 and 1110 on iOS, mean that no speech matched. */
const NO_SPEECH_ERROR_PATTERN = /^(6|7|203|1110)\//;

interface SpeechDependencies {
  voice: typeof Voice;
  /** The event that ends a recognition. iOS sends results for every word; Android sends the end of speech before its results. */
  finalEvent: 'onSpeechEnd' | 'onSpeechResults';
  requestPermission: () => Promise<boolean>;
}

/** Starts listening, and returns the function that stops it. onResult may be called again after the first result. */
function startRecognition(
  { voice, finalEvent }: SpeechDependencies,
  onResult: (result: SpeechResult) => void,
): () => void {
  let text = '';
  let isListening = true;
  let timer = setTimeout(stopListening, FIRST_WORD_TIMEOUT_MS);

  function replaceTimer(onTimeout: () => void, timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, timeoutMs);
  }

  function reportResult(
    outcomeWithoutText: 'unrecognized' | 'unavailable',
  ): void {
    isListening = false;
    clearTimeout(timer);
    onResult(
      text === ''
        ? { outcome: outcomeWithoutText }
        : { outcome: 'recognized', text },
    );
  }

  function stopListening(): void {
    if (isListening) {
      isListening = false;
      replaceTimer(() => reportResult('unrecognized'), FINAL_RESULT_TIMEOUT_MS);
      voice.stop().catch(() => reportResult('unavailable'));
    }
  }

  function updateText({ value }: SpeechResultsEvent): void {
    // On-device recognizers may end with an empty result after their partial ones.
    const newText = value?.[0]?.trim() || text;
    if (isListening && newText !== text) {
      replaceTimer(stopListening, SILENCE_TIMEOUT_MS);
    }
    text = newText;
  }

  voice.onSpeechPartialResults = updateText;
  voice[finalEvent] = (event: object | undefined) => {
    updateText(event ?? {});
    reportResult('unrecognized');
  };
  voice.onSpeechError = ({ error }: SpeechErrorEvent) =>
    reportResult(
      NO_SPEECH_ERROR_PATTERN.test(error?.message ?? '') || !isListening
        ? 'unrecognized'
        : 'unavailable',
    );
  voice.start('fr-FR').catch(() => reportResult('unavailable'));
  return stopListening;
}

export function createSpeechToText(
  dependencies: SpeechDependencies,
): SpeechToText {
  let stopRecognition: (() => void) | undefined;
  return {
    async recognizeSpeech() {
      if (!(await dependencies.requestPermission())) {
        return { outcome: 'permission_denied' };
      }
      const result = await new Promise<SpeechResult>(resolve => {
        stopRecognition = startRecognition(dependencies, resolve);
      });
      // Releases the microphone and unbinds this recognition's listeners.
      await dependencies.voice.destroy();
      return result;
    },
    stopListening: async () => stopRecognition?.(),
  };
}

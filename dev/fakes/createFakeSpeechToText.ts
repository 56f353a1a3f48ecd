import type { SpeechToText } from '../../src/services/SpeechToText';
import type { FakeDevice } from './fakeDeviceState';

export function createFakeSpeechToText(device: FakeDevice): SpeechToText {
  return {
    async recognizeSpeech() {
      const { deniedPermissions, dictatedText } = device.getState();
      if (deniedPermissions.includes('microphone')) {
        return { outcome: 'permission_denied' };
      }
      return dictatedText === ''
        ? { outcome: 'unrecognized' }
        : { outcome: 'recognized', text: dictatedText };
    },
    stopListening: async () => {},
  };
}

import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { ignoreError } from '../utils/ignoreError';
import type { Speech, Voice } from './interfaces';

/** On Android, expo-speech passes it to `Locale(language)`, which takes a language code without a region. */
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';

/** Slightly slower than the default, for second-language listeners. */
const SPEECH_RATE = 0.9;

/** An undefined `voiceId` selects the system's default voice for LANGUAGE. */
function createVoice(voiceId: string | undefined): Voice {
  return {
    speak: (text, onEnd) =>
      speak(text, {
        language: LANGUAGE,
        voice: voiceId,
        rate: SPEECH_RATE,
        // On iOS, the app's default audio session is muted by the silent switch.
        useApplicationAudioSession: false,
        onDone: onEnd,
        onStopped: onEnd,
        onError: onEnd,
      }),
    stop: () => void stop().catch(ignoreError),
  };
}

export const speech: Speech = {
  async findVoice() {
    const englishVoices = (await getAvailableVoicesAsync()).filter((voice) => voice.language.startsWith('en'));
    if (Platform.OS !== 'web') return englishVoices.length > 0 ? createVoice(undefined) : null;

    // A browser's remote voices send the text to a server and fail offline.
    const localVoices = englishVoices.filter((voice) => 'localService' in voice && voice.localService === true);
    const voice = localVoices.find(({ language }) => language === LANGUAGE) ?? localVoices[0];
    return voice ? createVoice(voice.identifier) : null;
  },
};

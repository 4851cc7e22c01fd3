/**
 * Runs in a browser page and replaces the Web Speech API, because headless Chromium has no voices.
 * As in Chromium, utterances queue, `cancel` fails each queued one, and the voice list is empty until `voiceschanged`.
 * An utterance lasts until `window.speechStandIn.finishUtterance()`.
 */
export function installSpeechSynthesisStandIn(voices) {
  const queue = [];
  const history = [];
  let loadedVoices = [];

  function loadVoices() {
    loadedVoices = voices;
    synthesis.onvoiceschanged?.();
  }

  const synthesis = {
    getVoices() {
      window.speechStandIn.voiceListCount += 1;
      if (loadedVoices.length < voices.length) setTimeout(loadVoices);
      return loadedVoices;
    },
    speak(utterance) {
      queue.push(utterance);
      history.push({ text: utterance.text, voiceName: utterance.voice?.name });
    },
    cancel() {
      for (const utterance of queue.splice(0)) setTimeout(() => utterance.onerror?.({ error: 'interrupted' }));
    },
  };

  window.speechStandIn = {
    history,
    voiceListCount: 0,
    listQueuedTexts: () => queue.map((utterance) => utterance.text),
    finishUtterance: () => queue.shift().onend?.({}),
  };
  // The native class accepts only a native SpeechSynthesisVoice, which has no constructor.
  window.SpeechSynthesisUtterance = class {};
  Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { toSpokenText } from '../i18n/speech';
import { useAppContext } from './useAppContext';
import { useIsForeground } from './useIsForeground';
import { useResource } from './useResource';

export type ReadAloud = {
  isAvailable: boolean;
  /** The text being read, or null. */
  activeText: string | null;
  speak: (text: string) => void;
  stop: () => void;
  /** True if anything has been read since `contentKey` last changed. */
  hasSpoken: () => boolean;
};

/** Speech stops when `contentKey` changes, the screen loses focus or the app leaves the foreground. */
export function useReadAloud(contentKey: unknown): ReadAloud {
  const voice = useResource(useAppContext().voiceResource).value;
  const isForeground = useIsForeground();
  const [utterance, setUtterance] = useState<{ text: string } | null>(null);
  const spokenContentKey = useRef<unknown>(undefined);

  const stop = useCallback(() => {
    if (spokenContentKey.current === undefined) return;
    voice?.stop();
    setUtterance(null);
  }, [voice]);

  useEffect(() => stop, [stop, contentKey, isForeground]);
  useFocusEffect(useCallback(() => stop, [stop]));

  function speak(text: string): void {
    // Utterances queue, so the current one is stopped first.
    stop();
    const started = { text };
    spokenContentKey.current = contentKey;
    setUtterance(started);
    voice?.speak(toSpokenText(text), () => setUtterance((current) => (current === started ? null : current)));
  }

  return {
    isAvailable: Boolean(voice),
    activeText: utterance?.text ?? null,
    speak,
    stop,
    hasSpoken: () => spokenContentKey.current === contentKey,
  };
}

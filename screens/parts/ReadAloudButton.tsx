import { IconButton } from '../../components/IconButton';
import type { TextTone } from '../../components/Typography';
import type { ReadAloud } from '../../hooks/useReadAloud';
import { speechStrings } from '../../i18n/speech';

type ReadAloudButtonProps = { readAloud: ReadAloud; text: string; label: string; tone?: TextTone };

export function ReadAloudButton({ readAloud, text, label, tone }: ReadAloudButtonProps) {
  if (!readAloud.isAvailable) return null;
  if (readAloud.activeText === text) {
    return <IconButton icon="stop-circle-outline" label={speechStrings.stop} tone={tone} onPress={readAloud.stop} />;
  }
  return <IconButton icon="volume-high-outline" label={label} tone={tone} onPress={() => readAloud.speak(text)} />;
}

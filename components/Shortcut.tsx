import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '../constants/iconNames';
import { SPACE } from '../constants/tokens';
import { TouchableCard } from './Card';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

type ShortcutProps = { icon: GlyphName; title: string; captions: string[]; onPress: () => void; testID?: string };

/** A cell of a `Grid` that opens a screen. */
export function Shortcut({ icon, title, captions, onPress, testID }: ShortcutProps) {
  return (
    <TouchableCard onPress={onPress} testID={testID} style={styles.shortcut}>
      <IconTile icon={icon} />
      <View>
        <Typography variant="label">{title}</Typography>
        {captions.map((caption) => (
          <Typography key={caption} variant="caption" tone="secondary">
            {caption}
          </Typography>
        ))}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, padding: SPACE.md, paddingRight: SPACE.sm, gap: SPACE.sm },
});

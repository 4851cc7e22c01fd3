import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '../constants/iconNames';
import type { Tone } from '../constants/palette';
import { SPACE } from '../constants/tokens';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

type EmptyNoticeProps = { icon: GlyphName; tone?: Tone; title: string; message?: string; children?: ReactNode };

/** An empty, finished or failed state. `children` offer what to do next. */
export function EmptyNotice({ icon, tone, title, message, children }: EmptyNoticeProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} isLarge />
      </View>
      <Typography variant="section" headingLevel={2} isCentered>
        {title}
      </Typography>
      {message !== undefined && (
        <Typography tone="secondary" isCentered>
          {message}
        </Typography>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.gutter }, icon: { alignItems: 'center' } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '../constants/iconNames';
import type { Tone } from '../constants/palette';
import { RADIUS, SPACE } from '../constants/tokens';
import { usePalette } from '../hooks/usePalette';
import { Glyph } from './Glyph';
import { Column, Row } from './Layout';
import { Typography } from './Typography';
import { useWindowLayout } from './windowLayout';

type NoticeProps = { tone: Tone; icon: GlyphName; title?: string; message: ReactNode; children?: ReactNode };

export function Notice({ tone, icon, title, message, children }: NoticeProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Row alignment="top" gap="sm">
        {!hasLargeText && <Glyph name={icon} tone={tone} size={18} />}
        <Column gap="xs" isFlexible>
          {title !== undefined && (
            <Typography variant="chip" tone={tone}>
              {title}
            </Typography>
          )}
          {typeof message === 'string' ? <Typography variant="caption">{message}</Typography> : message}
        </Column>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACE.md, gap: SPACE.sm, borderRadius: RADIUS.md } });

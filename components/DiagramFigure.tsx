import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../i18n/common';
import type { Diagram } from '../study/lessons';
import { DiagramArt } from './diagrams/DiagramArt';
import { Column } from './Layout';
import { Typography } from './Typography';

export function DiagramFigure({ diagram }: { diagram: Diagram }) {
  return (
    <Column gap="sm">
      <Typography variant="label">{diagram.title}</Typography>
      <View accessible role="img" aria-label={diagram.title} style={styles.art}>
        <DiagramArt diagramId={diagram.id} />
      </View>
      <Typography variant="caption">{diagram.description}</Typography>
      <Typography variant="caption" tone="secondary">
        {commonStrings.source(diagram.sourceRef)}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({ art: { width: '100%', maxWidth: 440, alignSelf: 'center' } });

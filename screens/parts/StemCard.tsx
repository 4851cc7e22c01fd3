import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Typography } from '../../components/Typography';
import { SPACE } from '../../constants/tokens';
import type { ReadAloud } from '../../hooks/useReadAloud';
import { speechStrings } from '../../i18n/speech';
import type { SessionItem } from '../../study/session';
import { ReadAloudButton } from './ReadAloudButton';

type StemCardProps = { item: SessionItem; caption: string; readAloud: ReadAloud; children: ReactNode };

/** `children` is the stem: linked text in practice, plain text in an exam. */
export function StemCard({ item, caption, readAloud, children }: StemCardProps) {
  const { question, optionOrder } = item;
  const displayedOptions = optionOrder.map((optionIndex) => question.options[optionIndex] ?? '');
  return (
    <Card style={styles.card}>
      <Row>
        <Column isFlexible>
          <Typography variant="tag" tone="accent">
            {caption}
          </Typography>
        </Column>
        <View style={styles.action}>
          <ReadAloudButton
            readAloud={readAloud}
            text={speechStrings.question(question.stem, displayedOptions)}
            label={speechStrings.readQuestion}
          />
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, gap: 0 },
  action: { minHeight: 40, marginRight: -SPACE.sm },
});

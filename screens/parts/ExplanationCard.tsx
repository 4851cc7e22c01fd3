import type { LayoutChangeEvent } from 'react-native';

import { Card } from '../../components/Card';
import { ChipButton } from '../../components/ChipButton';
import { Deferred } from '../../components/Deferred';
import { DiagramFigure } from '../../components/DiagramFigure';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLessons } from '../../hooks/useLessons';
import type { ReadAloud } from '../../hooks/useReadAloud';
import { questionStrings } from '../../i18n/practice';
import { speechStrings } from '../../i18n/speech';
import type { SessionItem } from '../../study/session';
import { describeExplanation, getChosenOptionNote, getVerdict } from './describeAnswer';
import { LinkedText } from './LinkedText';
import { ReadAloudButton } from './ReadAloudButton';

function getHeading(item: SessionItem) {
  if (item.chosenIndex === null) return { label: questionStrings.why, icon: 'bulb', tone: 'accent' } as const;
  return { ...getVerdict(item), icon: item.isCorrect ? 'checkmark-circle' : 'close-circle' } as const;
}

type ExplanationCardProps = { item: SessionItem; readAloud: ReadAloud; onLayout?: (event: LayoutChangeEvent) => void };

export function ExplanationCard({ item, readAloud, onLayout }: ExplanationCardProps) {
  const navigation = useAppNavigation();
  const { question } = item;
  const diagram = useLessons().diagrams.find(({ questionIds }) => questionIds.includes(question.id));
  const heading = getHeading(item);
  const note = getChosenOptionNote(item);

  return (
    <>
      <Card testID="explanation" onLayout={onLayout}>
        <Row>
          <Row gap="sm" isFlexible>
            <Glyph name={heading.icon} tone={heading.tone} size={22} />
            <Typography variant="section" tone={heading.tone} headingLevel={2}>
              {heading.label}
            </Typography>
          </Row>
          <ReadAloudButton
            readAloud={readAloud}
            text={describeExplanation(item)}
            label={speechStrings.readExplanation}
          />
        </Row>
        <LinkedText text={question.explanation} />
        {note !== '' && (
          <Notice
            tone="wrong"
            icon="bulb-outline"
            title={questionStrings.whyWrong}
            message={<LinkedText text={note} />}
          />
        )}
        <Typography variant="caption" tone="secondary">
          {questionStrings.reference(question.sourceRef, question.id)}
        </Typography>
        <ChipButton
          icon="book-outline"
          label={questionStrings.readPrimer}
          onPress={() => navigation.navigate('Primer', { topicId: question.topicId })}
        />
      </Card>
      {diagram && (
        <Deferred>
          <Card>
            <DiagramFigure diagram={diagram} />
          </Card>
        </Deferred>
      )}
    </>
  );
}

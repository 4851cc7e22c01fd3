import { Card } from '../../components/Card';
import { DeferredTail } from '../../components/Deferred';
import { DiagramFigure } from '../../components/DiagramFigure';
import { BulletItem } from '../../components/TextList';
import { Typography } from '../../components/Typography';
import { useLessons } from '../../hooks/useLessons';
import { commonStrings } from '../../i18n/common';
import type { ReadingSection } from '../../study/lessons';
import { LinkedText } from './LinkedText';

const FIRST_PAINT_COUNT = 2;

function ReadingCard({ section }: { section: ReadingSection }) {
  const diagrams = useLessons().diagrams.filter(({ id }) => section.diagramIds.includes(id));
  return (
    <Card>
      <Typography variant="section" headingLevel={2}>
        {section.heading}
      </Typography>
      {section.paragraphs.map((paragraph) => (
        <LinkedText key={paragraph} variant="reading" text={paragraph} />
      ))}
      {section.points.map((point) => (
        <BulletItem key={point}>
          <LinkedText variant="reading" text={point} />
        </BulletItem>
      ))}
      <Typography variant="caption" tone="secondary">
        {commonStrings.source(section.sourceRef)}
      </Typography>
      {diagrams.map((diagram) => (
        <DiagramFigure key={diagram.id} diagram={diagram} />
      ))}
    </Card>
  );
}

export function ReadingSections({ sections }: { sections: ReadingSection[] }) {
  const cards = sections.map((section) => <ReadingCard key={section.heading} section={section} />);
  return <DeferredTail firstPaintCount={FIRST_PAINT_COUNT}>{cards}</DeferredTail>;
}

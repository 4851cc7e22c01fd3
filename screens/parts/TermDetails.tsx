import { DiagramFigure } from '../../components/DiagramFigure';
import { Typography } from '../../components/Typography';
import { useLessons } from '../../hooks/useLessons';
import { commonStrings } from '../../i18n/common';
import type { Term } from '../../study/lessons';

type TermDetailsProps = { term: Term; hidesDiagram?: boolean };

export function TermDetails({ term, hidesDiagram }: TermDetailsProps) {
  const diagram = useLessons().diagrams.find(({ id }) => id === term.diagramId);
  return (
    <>
      <Typography variant="reading">{term.definition}</Typography>
      <Typography variant="caption" tone="secondary">
        {commonStrings.source(term.sourceRef)}
      </Typography>
      {diagram && !hidesDiagram && <DiagramFigure diagram={diagram} />}
    </>
  );
}

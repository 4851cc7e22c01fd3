import { ChipButton } from '../components/ChipButton';
import { DeferredTail } from '../components/Deferred';
import { Column, Row } from '../components/Layout';
import { SectionTitle } from '../components/SectionTitle';
import { Typography } from '../components/Typography';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLessons } from '../hooks/useLessons';
import { learnStrings } from '../i18n/learn';
import type { Term } from '../study/lessons';
import { Page } from './parts/Page';

const FIRST_PAINT_COUNT = 3;

function getInitial(term: Term): string {
  return term.name.charAt(0).toUpperCase();
}

export function TermListScreen() {
  const navigation = useAppNavigation();
  const terms = [...useLessons().terms].sort((first, second) =>
    first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1,
  );
  const groups = [...new Set(terms.map(getInitial))].map((initial) => (
    <Column key={initial} gap="sm">
      <SectionTitle title={initial} />
      <Row alignment="wrap" gap="sm">
        {terms
          .filter((term) => getInitial(term) === initial)
          .map(({ id, name }) => (
            <ChipButton
              key={id}
              appearance="plain"
              label={name}
              onPress={() => navigation.navigate('Term', { termId: id })}
            />
          ))}
      </Row>
    </Column>
  ));

  return (
    <Page title={learnStrings.terms}>
      <Typography tone="secondary">{learnStrings.termsHint}</Typography>
      <DeferredTail firstPaintCount={FIRST_PAINT_COUNT}>{groups}</DeferredTail>
    </Page>
  );
}

import { StyleSheet } from 'react-native';

import { Card, ListCard } from '../components/Card';
import { Deferred } from '../components/Deferred';
import { FigureStrip } from '../components/FigureStrip';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { PillButton } from '../components/PillButton';
import { SectionTitle } from '../components/SectionTitle';
import { Typography } from '../components/Typography';
import { getScopeIcon } from '../constants/scopeIcons';
import { SPACE } from '../constants/tokens';
import { useBank } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLearner } from '../hooks/useLearner';
import { cardStrings } from '../i18n/cards';
import { commonStrings } from '../i18n/common';
import { ALL_TOPICS, listTestTopics } from '../study/bank';
import { getDeckStatus, NEW_CARDS_PER_DAY } from '../study/deck';
import { listTestsChosenFirst } from '../study/settings';
import { describeCaughtUp } from './parts/describeCaughtUp';
import { Page } from './parts/Page';

export function DeckScreen() {
  const navigation = useAppNavigation();
  const bank = useBank();
  const { learner, today } = useLearner();
  const deck = getDeckStatus(learner, bank, ALL_TOPICS, today);

  const topics = listTestsChosenFirst(bank, learner.settings).flatMap((test) => listTestTopics(bank, test.id));

  return (
    <Page title={commonStrings.drawer.Flashcards}>
      <Card>
        <FigureStrip
          figures={[
            { label: cardStrings.due, value: deck.dueCount, testID: 'deck-due' },
            { label: cardStrings.newCards, value: deck.newCount, testID: 'deck-new' },
            { label: cardStrings.availableToday, value: deck.availableNewCount },
          ]}
        />
        {deck.nextCard ? (
          <PillButton
            label={cardStrings.startReview}
            trailingIcon="arrow-forward"
            onPress={() => navigation.navigate('CardReview', { deckId: ALL_TOPICS })}
            testID="start"
          />
        ) : (
          <Notice tone="right" icon="checkmark-circle" message={describeCaughtUp(deck, today)} />
        )}
        <Typography variant="caption" tone="secondary" isCentered>
          {cardStrings.howItWorks(NEW_CARDS_PER_DAY)}
        </Typography>
      </Card>
      <ListCard>
        <ListRow
          icon="eye-outline"
          title={cardStrings.browseAll}
          caption={cardStrings.browseCaption}
          onPress={() => navigation.navigate('CardBrowse', { source: ALL_TOPICS })}
        />
      </ListCard>

      <SectionTitle title={cardStrings.topicDecks} />
      <Deferred>
        <ListCard>
          {topics.map((topic) => {
            const { dueCount, newCount } = getDeckStatus(learner, bank, topic.id, today);
            return (
              <Row key={topic.id} gap="none" style={styles.topicDeck}>
                <Column isFlexible>
                  <ListRow
                    icon={getScopeIcon(topic.id)}
                    title={topic.name}
                    caption={cardStrings.deckCounts(dueCount, newCount)}
                    trailing={false}
                    onPress={() => navigation.navigate('CardReview', { deckId: topic.id })}
                  />
                </Column>
                <IconButton
                  icon="eye-outline"
                  label={cardStrings.browseTopic(topic.name)}
                  onPress={() => navigation.navigate('CardBrowse', { source: topic.id })}
                />
              </Row>
            );
          })}
        </ListCard>
      </Deferred>
    </Page>
  );
}

const styles = StyleSheet.create({ topicDeck: { paddingRight: SPACE.sm } });

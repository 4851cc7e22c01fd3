import { StyleSheet, View } from 'react-native';

import { ChipButton } from '../../components/ChipButton';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { SPACE } from '../../constants/tokens';
import { useBank } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLearner } from '../../hooks/useLearner';
import { planStrings } from '../../i18n/coach';
import { DEFAULT_SET_SIZE, type SetRequest } from '../../study/practice';
import { EXAM_DAY_COUNT, getStudyPlan, listUnseenQuestionIds } from '../../study/studyPlan';

type PlanLineProps = { text: string; onAnswerNew?: () => void };

function PlanLine({ text, onAnswerNew }: PlanLineProps) {
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Typography variant="caption" tone="secondary">
          {text}
        </Typography>
      </Column>
      {onAnswerNew && (
        <View style={styles.action}>
          <IconButton icon="play-circle" label={planStrings.answerNew} onPress={onAnswerNew} />
        </View>
      )}
    </Row>
  );
}

export function PlanNotice({ launchSet }: { launchSet: (request: SetRequest) => void }) {
  const navigation = useAppNavigation();
  const { learner, today } = useLearner();
  const bank = useBank();
  const plan = getStudyPlan(learner, bank, today);
  const answerNew = () =>
    launchSet({ questionIds: listUnseenQuestionIds(learner, bank), size: DEFAULT_SET_SIZE, isShuffled: true });
  const openStudyPlan = () => navigation.navigate('StudyPlan');

  switch (plan.kind) {
    case 'noDate':
      return <PlanLine text={planStrings.noDate} />;
    case 'allAnswered':
      return <PlanLine text={planStrings.allAnswered(plan.daysLeft)} />;
    case 'onPace':
      return (
        <PlanLine
          text={planStrings.onPace(plan.daysLeft, plan.questionsPerDay, EXAM_DAY_COUNT, plan.answeredToday)}
          onAnswerNew={answerNew}
        />
      );
    case 'finalDays':
      return <PlanLine text={planStrings.finalDays(plan.daysLeft, plan.unseenCount)} onAnswerNew={answerNew} />;
    case 'tooShort':
      return (
        <Notice tone="amber" icon="time-outline" message={planStrings.tooShort(plan.daysLeft, plan.unseenCount)} />
      );
    case 'datePassed':
      return (
        <Notice tone="amber" icon="calendar-outline" message={planStrings.datePassed}>
          <ChipButton label={planStrings.chooseNewDate} onPress={openStudyPlan} />
        </Notice>
      );
    case 'testDay':
      return (
        <Notice tone="amber" icon="calendar-outline" message={planStrings.testDay}>
          <ChipButton label={planStrings.openKeyNumbers} onPress={() => navigation.navigate('KeyNumbers')} />
        </Notice>
      );
  }
}

// The button's touch target is taller than the two lines of text, so it extends into the gaps around the row.
const styles = StyleSheet.create({ action: { marginVertical: -SPACE.xs } });

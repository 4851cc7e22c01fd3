import { ChipButton } from '../../components/ChipButton';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { useBank } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLearner } from '../../hooks/useLearner';
import { planStrings } from '../../i18n/coach';
import { EXAM_DAY_COUNT, getStudyPlan } from '../../study/studyPlan';

function PlanLine({ text }: { text: string }) {
  return (
    <Typography variant="caption" tone="secondary">
      {text}
    </Typography>
  );
}

export function PlanNotice() {
  const navigation = useAppNavigation();
  const { learner, today } = useLearner();
  const plan = getStudyPlan(learner, useBank(), today);
  const openStudyPlan = () => navigation.navigate('StudyPlan');

  switch (plan.kind) {
    case 'noDate':
      return <PlanLine text={planStrings.noDate} />;
    case 'allAnswered':
      return <PlanLine text={planStrings.allAnswered(plan.daysLeft)} />;
    case 'onPace':
      return (
        <PlanLine text={planStrings.onPace(plan.daysLeft, plan.questionsPerDay, EXAM_DAY_COUNT, plan.answeredToday)} />
      );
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

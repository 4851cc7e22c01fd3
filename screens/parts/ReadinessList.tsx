import { ListCard } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusChip } from '../../components/StatusChip';
import { Typography } from '../../components/Typography';
import type { Tone } from '../../constants/palette';
import { getScopeIcon } from '../../constants/scopeIcons';
import { useBank } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLearner } from '../../hooks/useLearner';
import { coachStrings } from '../../i18n/coach';
import { type Bank, getScopeName, type TestId } from '../../study/bank';
import { PASS_MARK_PERCENT } from '../../study/examFormat';
import { createRecheckRequest, getReadiness, type ReadinessAdvice, type ReadinessLevel } from '../../study/readiness';
import { useSetLauncher } from './useSetLauncher';

const LEVEL_TONES: Record<ReadinessLevel, Tone> = {
  insufficient: 'secondary',
  notYet: 'wrong',
  close: 'amber',
  ready: 'right',
};
const ADVICE_FILTERS = { answerUnseen: 'unanswered', fixMisses: 'missed' } as const;

function describeAdvice(advice: ReadinessAdvice, bank: Bank): string {
  if ('topicId' in advice) return coachStrings.topicAdvice[advice.kind](getScopeName(bank, advice.topicId));
  return coachStrings[advice.kind];
}

export function ReadinessList({ testIds }: { testIds: readonly TestId[] }) {
  const navigation = useAppNavigation();
  const bank = useBank();
  const { learner, now } = useLearner();
  const { launchSet, replaceDialog } = useSetLauncher();

  function followAdvice(testId: TestId, advice: ReadinessAdvice): void {
    if (advice.kind === 'recheck')
      launchSet(createRecheckRequest(learner.attempts, bank, { testId, topicId: advice.topicId }, now));
    else if ('topicId' in advice)
      navigation.navigate('SetSetup', { scopeId: advice.topicId, filter: ADVICE_FILTERS[advice.kind] });
    else navigation.navigate('Main', { screen: 'Exam', params: { testId } });
  }

  return (
    <>
      <SectionTitle title={coachStrings.readinessTitle} caption={coachStrings.readinessNote(PASS_MARK_PERCENT)} />
      <ListCard>
        {testIds.map((testId) => {
          const { level, scoreRange, advice } = getReadiness(learner, bank, testId, now);
          return (
            <ListRow
              key={testId}
              icon={getScopeIcon(testId)}
              title={getScopeName(bank, testId)}
              onPress={advice.kind === 'returnLater' ? undefined : () => followAdvice(testId, advice)}
              testID={`readiness-${testId}`}
            >
              <Row alignment="wrap" gap="sm">
                <StatusChip tone={LEVEL_TONES[level]}>{coachStrings.levels[level]}</StatusChip>
                {scoreRange && (
                  <Typography variant="chip">{coachStrings.scoreRange(scoreRange.low, scoreRange.high)}</Typography>
                )}
              </Row>
              <Typography variant="caption" tone="secondary">
                {describeAdvice(advice, bank)}
              </Typography>
            </ListRow>
          );
        })}
      </ListCard>
      {replaceDialog}
    </>
  );
}

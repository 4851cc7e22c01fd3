// Recomputes a learner's records from the complete event log. It imports nothing from study/ and discards nothing.

const EVIDENCE_GAP_MS = 4 * 60 * 60 * 1000;
const DAILY_GOAL = 20;
const XP = { correct: 10, wrong: 2, card: 3, exam: 50, pass: 100, goal: 25 };

/** Ease is in hundredths. The steps are the SM-2 formula evaluated at qualities 1, 3, 4 and 5. */
const EASE_STEPS = { again: -54, hard: -14, good: 0, easy: 10 };
const NEW_CARD = { ease: 250, intervalDays: 0, repetitions: 0 };
const MIN_EASE = 130;
const EARLY_INTERVALS = [1, 6];
const EASY_PERCENT = 130;

function formatLocalDate(time, dayOffset = 0) {
  return new Date(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate() + dayOffset)).toISOString().slice(0, 10);
}

function scheduleCard({ ease, intervalDays, repetitions }, { rating, time }) {
  const stepDays = EARLY_INTERVALS[repetitions] ?? Math.round((intervalDays * ease) / 100);
  const intervals = { again: 1, hard: stepDays, good: stepDays, easy: Math.round((stepDays * EASY_PERCENT) / 100) };
  return {
    ease: Math.max(MIN_EASE, ease + EASE_STEPS[rating]),
    intervalDays: intervals[rating],
    repetitions: rating === 'again' ? 0 : repetitions + 1,
    dueDate: formatLocalDate(time, intervals[rating]),
  };
}

/** `events` is everything that `playStudyHistory` passed to `onEvent`. */
export function replayEvents(events, bank) {
  const history = { attempts: {}, days: {}, exams: [], cards: {}, bookmarkedIds: new Set() };
  const lastShownTimes = new Map();

  /** A blank exam question makes no attempt, but its answer is shown. Returns whether the choice is correct. */
  function gradeChoice({ questionId, chosenIndex }, context, time) {
    const correct = chosenIndex === bank.questionsById.get(questionId).correctIndex;
    const isEvidence = time - (lastShownTimes.get(questionId) ?? 0) >= EVIDENCE_GAP_MS;
    lastShownTimes.set(questionId, time);
    if (chosenIndex === null) return false;
    history.attempts[questionId] ??= [];
    history.attempts[questionId].push({
      questionId,
      chosenIndex,
      correct,
      context,
      answeredAt: time.toISOString(),
      isEvidence,
    });
    return correct;
  }

  const handlers = {
    answer(event, day) {
      day.xp += gradeChoice(event, 'practice', event.time) ? XP.correct : XP.wrong;
      day.questionsAnswered += 1;
      day.practiceAnswered += 1;
      if (day.practiceAnswered === DAILY_GOAL) day.xp += XP.goal;
    },
    exam({ testId, choices, time }, day) {
      const correctChoices = choices.filter((choice) => gradeChoice(choice, 'exam', time));
      const percent = (correctChoices.length * 100) / choices.length;
      const passed = percent >= 80;
      history.exams.push({
        result: { testId, correctCount: correctChoices.length, percent, passed },
        choices,
        correctChoices,
      });
      day.questionsAnswered += choices.filter(({ chosenIndex }) => chosenIndex !== null).length;
      day.xp += XP.exam + (passed ? XP.pass : 0);
    },
    cardReview(event, day) {
      history.cards[event.cardId] = scheduleCard(history.cards[event.cardId] ?? NEW_CARD, event);
      day.cardsReviewed += 1;
      day.xp += XP.card;
    },
    bookmarkToggle({ questionId }) {
      if (!history.bookmarkedIds.delete(questionId)) history.bookmarkedIds.add(questionId);
    },
  };

  for (const event of events) {
    const date = formatLocalDate(event.time);
    history.days[date] ??= { date, questionsAnswered: 0, practiceAnswered: 0, cardsReviewed: 0, xp: 0 };
    handlers[event.type](event, history.days[date]);
  }
  return history;
}

import { lessonContent } from '../../../content/lessonContent';
import { cardStrings } from '../../../i18n/cards';
import { planStrings } from '../../../i18n/coach';
import { disclaimerStrings } from '../../../i18n/disclaimer';
import { examStrings } from '../../../i18n/exam';
import { resetStrings } from '../../../i18n/failure';
import { replaceSetStrings } from '../../../i18n/home';
import { learnStrings, searchStrings } from '../../../i18n/learn';
import { practiceStrings, questionStrings } from '../../../i18n/practice';
import { backupStrings, settingsStrings } from '../../../i18n/settings';
import { chooseAnswer, enterText, openDrawerEntry, pressTestId, pressText } from './nativeApp';

// A step is an async function of the app's services. Every list of steps starts on Home as `activeLearner`.
const tapText = (text) => () => pressText(text);
const tapTestId = (testId) => () => pressTestId(testId);
const openEntry = (routeName) => () => openDrawerEntry(routeName);
const chooseWrongAnswer = () => chooseAnswer({ isCorrect: false });
const saveForeignFile = ({ backupFiles }) => backupFiles.saveFile('other.json', '{}');

const TERM_NAME = 'Kingpin';

const GUIDE_STEPS = [openEntry('Practice'), tapText(learnStrings.title)];
const TERM_STEPS = [...GUIDE_STEPS, tapText(learnStrings.terms), tapText(TERM_NAME)];
const PRIMER_STEPS = [openEntry('Practice'), tapTestId('topic-coupling'), tapText(practiceStrings.primerTitle)];
const ANSWER_STEPS = [tapTestId('continue-practice'), chooseWrongAnswer];
const SUMMARY_STEPS = [...ANSWER_STEPS, tapTestId('next')];
const REVIEW_STEPS = [openEntry('Flashcards'), tapTestId('start')];
const SUBMIT_STEPS = [tapTestId('resume-exam'), tapTestId('submit')];

/** By route name. */
export const ROUTE_STEPS = {
  Home: [],
  Practice: [openEntry('Practice')],
  Flashcards: [openEntry('Flashcards')],
  Exam: [openEntry('Exam')],
  Progress: [openEntry('Progress')],
  Badges: [openEntry('Badges')],
  Settings: [openEntry('Settings')],
  SetSetup: [openEntry('Practice'), tapTestId('topic-cargo')],
  PracticeSet: [tapTestId('continue-practice')],
  Explanation: [...SUMMARY_STEPS, tapTestId('review-item')],
  CardReview: REVIEW_STEPS,
  CardBrowse: [openEntry('Flashcards'), tapText(cardStrings.browseAll)],
  ExamSession: [tapTestId('resume-exam')],
  StudyGuide: GUIDE_STEPS,
  Primer: PRIMER_STEPS,
  KeyNumbers: [...GUIDE_STEPS, tapText(learnStrings.keyNumbers)],
  TestDay: [...GUIDE_STEPS, tapText(learnStrings.testDay)],
  TermList: [...GUIDE_STEPS, tapText(learnStrings.terms)],
  Term: TERM_STEPS,
  DrillList: [...GUIDE_STEPS, tapText(learnStrings.drills)],
  Drill: [...GUIDE_STEPS, tapText(learnStrings.drills), tapText(lessonContent.drills[0].title)],
  StudyPlan: [openEntry('Settings'), tapText(planStrings.title)],
  Disclaimer: [openEntry('Settings'), tapText(disclaimerStrings.title)],
  Sources: [openEntry('Settings'), tapText(settingsStrings.sources)],
};

/** The later states of a route, by a text that each shows. */
export const STATE_STEPS = {
  [questionStrings.whyWrong]: ANSWER_STEPS,
  [practiceStrings.summaryBanner]: SUMMARY_STEPS,
  [cardStrings.ratingPrompt]: [...REVIEW_STEPS, tapTestId('card')],
  [examStrings.byTopic]: [...SUBMIT_STEPS, tapTestId('confirm')],
  [searchStrings.kinds.term]: [openEntry('Practice'), () => enterText('search', TERM_NAME)],
};

/** By dialog title. */
export const DIALOG_STEPS = {
  [replaceSetStrings.title]: [...ROUTE_STEPS.SetSetup, tapTestId('start')],
  [TERM_NAME]: [...PRIMER_STEPS, tapText(TERM_NAME.toLowerCase())],
  [examStrings.inProgressTitle]: [openEntry('Exam'), tapTestId('start')],
  [examStrings.navigator]: [tapTestId('resume-exam'), tapText(examStrings.navigator)],
  [examStrings.submitTitle]: SUBMIT_STEPS,
  [resetStrings.title]: [openEntry('Settings'), tapTestId('reset')],
  [backupStrings.previewTitle]: [openEntry('Settings'), tapText(backupStrings.save), tapText(backupStrings.restore)],
  [backupStrings.failureTitle]: [openEntry('Settings'), saveForeignFile, tapText(backupStrings.restore)],
};

export async function runSteps(steps, services) {
  for (const runStep of steps) await runStep(services);
}

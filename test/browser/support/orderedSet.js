import { createStudyDriver } from './studySeeds';

/** Opens an unanswered set of `questions`, in that order, for a new learner with `settings`. */
export function openOrderedSet(app, questions, settings) {
  const study = createStudyDriver(settings);
  study.startOrderedSet(questions);
  return app.openApp({ learner: study.learner, path: `/practice/sets/${study.activeSet.id}` });
}

/** A child process of runSimulation.js. It replies to each message with the outcomes of that job. */
import { createRange } from '../../utils/collections';
import { listJobs } from './experiments';
import { TRAIT_PROFILES } from './learnerTraits';

/** Seeds omit the study method, so that every method is measured on the same learners. */
function runJob({ cohort, scope }, profileName) {
  const { trial, population, studyMethod, dayCount, sampleSizes } = cohort;
  const traitRanges = { ...TRAIT_PROFILES[profileName], ...population };
  return createRange(sampleSizes[scope]).map((index) =>
    trial({ seed: `${profileName}-${scope}-${index}`, testIds: scope.split('+'), traitRanges, studyMethod, dayCount }),
  );
}

process.on('message', ({ jobIndex, profileName }) => process.send(runJob(listJobs()[jobIndex], profileName)));

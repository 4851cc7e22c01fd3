/** Usage: npm run simulate [-- heldOut|tuning]. Prints the Markdown tables of docs/coach.md. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { createRange } from '../../utils/collections';
import { EXPERIMENTS, listJobs } from './experiments';
import { TRAIT_PROFILES } from './learnerTraits';

const MAX_WORKER_COUNT = 8;

/** Returns each job with its `outcomes`, which do not depend on the number of workers. */
async function runJobs(profileName) {
  const pendingJobs = listJobs().entries();
  const results = [];
  async function runWorker() {
    const worker = fork(require.resolve('./jobWorker'));
    worker.on('exit', (exitCode, signal) => {
      if (exitCode !== 0) throw new Error(`simulation worker failed: exit code ${exitCode}, signal ${signal}`);
    });
    // The workers share one iterator, so each job is taken once.
    for (const [jobIndex, job] of pendingJobs) {
      worker.send({ jobIndex, profileName });
      const [outcomes] = await once(worker, 'message');
      results.push({ ...job, outcomes });
    }
    worker.disconnect();
  }
  await Promise.all(createRange(Math.min(MAX_WORKER_COUNT, availableParallelism())).map(runWorker));
  return results;
}

function formatTable([header, ...rows]) {
  const widths = header.map((_, column) => Math.max(...[header, ...rows].map((cells) => cells[column].length)));
  return [header, widths.map((width) => '-'.repeat(width)), ...rows]
    .map((cells) => `| ${cells.map((cell, column) => cell.padEnd(widths[column])).join(' | ')} |`)
    .join('\n');
}

function formatExperiment({ title, scopes, rows }, results) {
  const getOutcomes = (cohort, scope) => results.find((job) => job.cohort === cohort && job.scope === scope).outcomes;
  const body = rows.map(({ label, cohorts, summarize }) => [
    label,
    ...scopes.map((scope) => summarize(...cohorts.map((cohort) => getOutcomes(cohort, scope)))),
  ]);
  return `**${title}**\n\n${formatTable([['', ...scopes], ...body])}`;
}

async function printReport(profileName = 'heldOut') {
  const profileNames = Object.keys(TRAIT_PROFILES);
  if (!profileNames.includes(profileName)) {
    throw new Error(`unknown profile ${profileName}: expected one of ${profileNames.join(', ')}`);
  }
  console.log(`Simulated learners, profile ${profileName}. The tables follow when every trial has run.`);
  const results = await runJobs(profileName);
  for (const experiment of EXPERIMENTS) console.log(`\n${formatExperiment(experiment, results)}`);
}

printReport(process.argv[2]);

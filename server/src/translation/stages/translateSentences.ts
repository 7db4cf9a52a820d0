import type { Direction } from '../direction';
import { estimateTokenCount } from '../searchCost';
import type { TranslatedText } from '../translationService';
import { checkHypothesis, compareCandidates, createFallback, isFaultless } from './candidate';
import {
  fitFirstStages,
  REQUEST_BUDGET,
  selectRetries,
  sumNextCosts,
  type SentenceJob,
} from './requestBudget';
import type { ModelAccess } from './runBatches';
import { runStage } from './runStage';
import { planStages } from './stagePlan';

/** On a busy server, a result marked as unverified is more useful than a missed deadline. */
const RETRY_TIMEOUT_MS = 8000;

function groupByNextStage(jobs: SentenceJob[]): SentenceJob[][] {
  const getKey = (job: SentenceJob): string => JSON.stringify(job.remainingStages[0]);
  return Array.from(new Set(jobs.map(getKey)), (key) => jobs.filter((job) => getKey(job) === key));
}

/** On a tie the earlier candidate wins: an earlier stage, or a better rank in the beam. */
async function runNextStage(
  jobs: SentenceJob[],
  direction: Direction,
  access: ModelAccess,
): Promise<void> {
  const texts = jobs.map(({ text }) => text);
  const results = await runStage(jobs[0].remainingStages[0], texts, direction, access);
  jobs.forEach((job, index) => {
    job.remainingStages.shift();
    for (const hypothesis of results[index]) {
      if (isFaultless(job.bestCandidate)) break;
      const candidate = checkHypothesis(job.text, hypothesis, direction);
      if (compareCandidates(candidate, job.bestCandidate) < 0) job.bestCandidate = candidate;
    }
  });
}

/** Runs each sentence through its stages until a hypothesis passes every check. */
export async function translateSentences(
  texts: string[],
  direction: Direction,
  access: ModelAccess,
): Promise<TranslatedText[]> {
  const jobs = texts.map((text) => ({
    text,
    tokenCount: estimateTokenCount(text, direction.source),
    remainingStages: planStages(text, direction),
    bestCandidate: createFallback(text),
  }));
  fitFirstStages(jobs);
  const retryDeadline = Date.now() + RETRY_TIMEOUT_MS;
  let budget = REQUEST_BUDGET;
  let pendingJobs = jobs;
  while (pendingJobs.length > 0) {
    budget -= sumNextCosts(pendingJobs);
    for (const group of groupByNextStage(pendingJobs)) await runNextStage(group, direction, access);
    pendingJobs = Date.now() < retryDeadline ? selectRetries(pendingJobs, budget) : [];
  }
  return jobs.map(({ bestCandidate: { text, majorFaultCount } }) => ({
    text,
    isUnverified: majorFaultCount > 0,
  }));
}

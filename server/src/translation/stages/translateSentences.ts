import { ServiceError } from '../../serviceError';
import type { Direction } from '../direction';
import { estimateSearchCost, estimateTokenCount } from '../searchCost';
import type { TranslatedText } from '../translationService';
import {
  checkHypothesis,
  compareCandidates,
  createFallback,
  isFaultless,
  type Candidate,
} from './candidate';
import type { ModelAccess } from './runBatches';
import { runStage } from './runStage';
import { planStages, type Stage } from './stagePlan';

interface SentenceJob {
  text: string;
  tokenCount: number;
  remainingStages: Stage[];
  bestCandidate: Candidate;
}

/** The model work of one request in tokens of greedy search: about 9 s on two cores. */
const REQUEST_BUDGET = 3600;

function estimateNextCost({ tokenCount, remainingStages: [stage] }: SentenceJob): number {
  return estimateSearchCost(tokenCount, stage.beamWidth) + (stage.usesPivot ? tokenCount : 0);
}

function sumNextCosts(jobs: SentenceJob[]): number {
  return jobs.reduce((sum, job) => sum + estimateNextCost(job), 0);
}

/** A long text starts with greedy search, and if that is still too costly, without the pivot. */
function fitFirstStages(jobs: SentenceJob[]): void {
  const simplifications = [
    { maxCost: REQUEST_BUDGET / 4, change: { beamWidth: 1 } },
    { maxCost: REQUEST_BUDGET, change: { usesPivot: false } },
  ];
  for (const { maxCost, change } of simplifications) {
    if (sumNextCosts(jobs) <= maxCost) return;
    for (const job of jobs) job.remainingStages[0] = { ...job.remainingStages[0], ...change };
  }
  if (sumNextCosts(jobs) > REQUEST_BUDGET) {
    throw new ServiceError(
      'payload_too_large',
      `The text has too many distinct sentences (${jobs.length}).`,
    );
  }
}

/** Returns the jobs that have a fault and another stage, the worst first, as far as `budget` goes. */
function selectRetries(jobs: SentenceJob[], budget: number): SentenceJob[] {
  let cost = 0;
  return jobs
    .filter((job) => job.remainingStages.length > 0 && !isFaultless(job.bestCandidate))
    .sort((first, second) => compareCandidates(second.bestCandidate, first.bestCandidate))
    .filter((job) => (cost += estimateNextCost(job)) <= budget);
}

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
  let budget = REQUEST_BUDGET;
  for (let pending = jobs; pending.length > 0; pending = selectRetries(pending, budget)) {
    budget -= sumNextCosts(pending);
    for (const group of groupByNextStage(pending)) await runNextStage(group, direction, access);
  }
  return jobs.map(({ bestCandidate: { text, majorFaultCount } }) => ({
    text,
    isUnverified: majorFaultCount > 0,
  }));
}

import { ServiceError } from '../../serviceError';
import { estimateSearchCost } from '../searchCost';
import { compareCandidates, isFaultless, type Candidate } from './candidate';
import { removePivot, type Stage } from './stagePlan';

export interface SentenceJob {
  text: string;
  tokenCount: number;
  remainingStages: Stage[];
  bestCandidate: Candidate;
}

// Costs are in tokens of greedy search. One pass over 2,000 Han characters costs 1,400.

/** No retry starts that would raise the total cost of a request above this. */
export const REQUEST_BUDGET = 1900;
/** Only hundreds of very short sentences cost more than this in one pass. */
const MAX_FIRST_STAGE_COST = 2600;

/** Each applies to one sentence after another until the first stages cost `maxCost`. */
const SIMPLIFICATIONS = [
  { maxCost: 900, simplifyStage: (stage: Stage): Stage => ({ ...stage, beamWidth: 1 }) },
  { maxCost: 1400, simplifyStage: removePivot },
];

function estimateNextCost({ tokenCount, remainingStages: [stage] }: SentenceJob): number {
  return estimateSearchCost(tokenCount, stage.beamWidth) + (stage.usesPivot ? tokenCount : 0);
}

export function sumNextCosts(jobs: SentenceJob[]): number {
  return jobs.reduce((sum, job) => sum + estimateNextCost(job), 0);
}

/** Makes the first stages of a long text cheaper, and throws if they are still too costly. */
export function fitFirstStages(jobs: SentenceJob[]): void {
  for (const { maxCost, simplifyStage } of SIMPLIFICATIONS) {
    for (const { remainingStages } of jobs) {
      if (sumNextCosts(jobs) > maxCost) remainingStages[0] = simplifyStage(remainingStages[0]);
    }
  }
  if (sumNextCosts(jobs) > MAX_FIRST_STAGE_COST) {
    throw new ServiceError(
      'payload_too_large',
      `${jobs.length} distinct sentences are too many to translate in one request.`,
    );
  }
}

/** Returns the jobs that have a fault and another stage, the worst first, as far as `budget` goes. */
export function selectRetries(jobs: SentenceJob[], budget: number): SentenceJob[] {
  let cost = 0;
  return jobs
    .filter((job) => job.remainingStages.length > 0 && !isFaultless(job.bestCandidate))
    .sort((first, second) => compareCandidates(second.bestCandidate, first.bestCandidate))
    .filter((job) => (cost += estimateNextCost(job)) <= budget);
}

import type { ApiClient } from '../dev/apiClient';
import type { Metric } from '../dev/metrics';
import type { EngineName } from '../src/engines';

interface EvaluationOptions {
  /** Limits the translation suites to one direction, such as `zh-kk`. */
  direction?: string;
  /** Where a suite writes its individual results. */
  outputDirectory?: string;
}

export interface EvaluationSuite {
  name: string;
  /** Only these engines are loaded. */
  engines: EngineName[];
  run: (client: ApiClient, options: EvaluationOptions) => Promise<Metric[]>;
}

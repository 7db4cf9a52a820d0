import type { ApiClient } from '../dev/apiClient';
import type { Metric } from '../dev/metrics';
import type { EngineName } from '../src/engines';

export interface EvaluationSuite {
  name: string;
  /** Only these engines are loaded. */
  engines: EngineName[];
  run: (client: ApiClient) => Promise<Metric[]>;
}

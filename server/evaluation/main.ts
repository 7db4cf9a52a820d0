import { meetsTarget, printMetrics } from '../dev/metrics';
import { selectSuites } from '../dev/selectSuites';
import { startLoopbackServer } from '../dev/startLoopbackServer';
import type { EvaluationSuite } from './suite';

const SUITES: EvaluationSuite[] = [];

const suites = selectSuites(SUITES, process.argv.slice(2));
const server = await startLoopbackServer(suites.flatMap((suite) => suite.engines));
try {
  for (const suite of suites) {
    const metrics = await suite.run(server.client);
    printMetrics(suite.name, metrics);
    if (!metrics.every(meetsTarget)) process.exitCode = 1;
  }
} finally {
  await server.close();
}

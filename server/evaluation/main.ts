import { parseArgs } from 'node:util';
import { meetsTarget, printMetrics } from '../dev/metrics';
import { selectSuites } from '../dev/selectSuites';
import { startLoopbackServer } from '../dev/startLoopbackServer';
import { generatedPhotoSuite, realPhotoSuite } from './photo/photoSuites';
import { scriptSuite } from './scriptSuite';
import { speechSuite } from './speech/speechSuite';
import { createPhraseTable } from '../src/translation/phraseTable';
import type { EvaluationSuite } from './suite';
import { floresSuite, tatoebaSuite } from './translation/chrfSuites';
import { sentenceSuite } from './translation/sentenceSuite';

const SUITES: EvaluationSuite[] = [
  sentenceSuite,
  floresSuite,
  tatoebaSuite,
  speechSuite,
  scriptSuite,
  realPhotoSuite,
  generatedPhotoSuite,
];

const { values: options, positionals: suiteNames } = parseArgs({
  allowPositionals: true,
  options: {
    direction: { type: 'string' },
    output: { type: 'string' },
    untuned: { type: 'boolean' },
  },
});

const suites = selectSuites(SUITES, suiteNames);
const server = await startLoopbackServer(
  suites.flatMap((suite) => suite.engines),
  {
    // A phrase table match would hide the model's quality.
    phraseTable: createPhraseTable([]),
    adapterPath: options.untuned ? null : undefined,
  },
);
try {
  for (const suite of suites) {
    const metrics = await suite.run(server.client, {
      direction: options.direction,
      outputDirectory: options.output,
    });
    printMetrics(suite.name, metrics);
    if (!metrics.every(meetsTarget)) process.exitCode = 1;
  }
} finally {
  await server.close();
}

import type { Hypothesis, TranslationTask } from '../../inference/translation/translator';
import { normalizeText } from '../../inference/translation/text/normalizeText';
import { createSentence } from '../checks/sentence';
import type { Direction } from '../direction';
import { createConstraints } from './createConstraints';
import { prepareModelInput } from './prepareModelInput';
import { runBatches, type ModelAccess } from './runBatches';
import type { Stage } from './stagePlan';

function createTask(
  texts: string[],
  { source, target }: Direction,
  { beamWidth, adapterScale }: Stage,
): TranslationTask {
  // The base model renders English "you" informally. The adapter was trained without this bit.
  const isFormal = source === 'en' && target !== 'zh' && adapterScale === 0;
  const sentences = texts.map((text) => ({ text }));
  return { source, target, sentences, beamWidth, adapterScale, isFormal };
}

/** Returns the hypotheses for each of `texts`. */
export async function runStage(
  stage: Stage,
  texts: string[],
  { source, target }: Direction,
  access: ModelAccess,
): Promise<Hypothesis[][]> {
  const inputs = texts.map((text) => prepareModelInput(text, source));
  let task = createTask(inputs, { source, target }, stage);
  if (stage.usesPivot) {
    const pivotTask = createTask(inputs, { source, target: 'en' }, { ...stage, beamWidth: 1 });
    const pivots = (await runBatches(pivotTask, access)).map(([{ text }]) =>
      normalizeText(text, 'en'),
    );
    task = createTask(pivots, { source: 'en', target }, stage);
  }
  if (stage.isConstrained) {
    task.sentences.forEach((sentence, index) => {
      sentence.constraints = createConstraints(createSentence(inputs[index], source), target);
    });
  }
  return runBatches(task, access);
}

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
  // The base model renders English "you" informally.
  const isFormal = source === 'en' && target !== 'zh';
  const sentences = texts.map((text) => ({ text }));
  return { source, target, sentences, beamWidth, adapterScale, isFormal };
}

/** Returns the English for each of `inputs`, or null where the search reached its step limit. */
async function createPivots(
  stage: Stage,
  inputs: string[],
  source: Direction['source'],
  access: ModelAccess,
): Promise<(string | null)[]> {
  const task = createTask(inputs, { source, target: 'en' }, { ...stage, beamWidth: 1 });
  const results = await runBatches(task, access);
  return results.map(([{ text, isFinished }]) => (isFinished ? normalizeText(text, 'en') : null));
}

/**
 * Returns the hypotheses for each of `texts`. A text with an unfinished pivot has none, because
 * that pivot is incomplete and can exceed the model's input limit.
 */
export async function runStage(
  stage: Stage,
  texts: string[],
  { source, target }: Direction,
  access: ModelAccess,
): Promise<Hypothesis[][]> {
  const inputs = texts.map((text) => prepareModelInput(text, source));
  const taskTexts = stage.usesPivot ? await createPivots(stage, inputs, source, access) : inputs;
  const inputIndices = [...inputs.keys()].filter((index) => taskTexts[index] !== null);
  const task = createTask(
    taskTexts.filter((text) => text !== null),
    { source: stage.usesPivot ? 'en' : source, target },
    stage,
  );
  if (stage.isConstrained) {
    task.sentences.forEach((sentence, index) => {
      const input = createSentence(inputs[inputIndices[index]], source);
      sentence.constraints = createConstraints(input, target);
    });
  }
  const results = await runBatches(task, access);
  return inputs.map((_input, index) => results[inputIndices.indexOf(index)] ?? []);
}

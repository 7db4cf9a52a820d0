import { afterEach, describe, expect, it, vi } from 'vitest';
import { translateSentences } from '../../../src/translation/stages/translateSentences';
import { createRecordingTranslator, type ProposeTexts } from '../recordingTranslator';

const DIRECTION = { source: 'zh', target: 'kk' } as const;
const PRICE = '这个50元。';

async function runTranslation(
  texts: string[],
  proposeTexts: ProposeTexts,
  signal = new AbortController().signal,
) {
  const translator = createRecordingTranslator(proposeTexts);
  const results = await translateSentences(texts, DIRECTION, { translator, signal });
  return { results, tasks: translator.tasks };
}

function createDistinctSentences(count: number, length: number) {
  return Array.from({ length: count }, (_value, index) =>
    String.fromCharCode(0x6000 + index).padEnd(length, '好'),
  );
}

describe('translateSentences', () => {
  afterEach(() => vi.useRealTimers());

  it('stops at the best-ranked hypothesis that passes the checks', async () => {
    const { results, tasks } = await runTranslation([PRICE], () => [
      'Бұл 50 теңге.',
      'Бұл 50 юань.',
      'Мынау 50 юань.',
    ]);
    expect(results).toEqual([{ text: 'Бұл 50 юань.', isUnverified: false }]);
    expect(tasks).toHaveLength(1);
  });

  it('searches under constraints for only the sentence that failed', async () => {
    const { results, tasks } = await runTranslation(['好。', PRICE], (text, task) => {
      if (text === '好。') return ['Жақсы.'];
      return [task.sentences[0].constraints ? 'Бұл 50 юань.' : 'Бұл 50 теңге.'];
    });
    expect(results.map(({ text }) => text)).toEqual(['Жақсы.', 'Бұл 50 юань.']);
    expect(tasks.at(-1)?.sentences).toMatchObject([
      { text: PRICE, constraints: { requiredStems: [[' 50 юань']] } },
    ]);
  });

  it('marks the hypothesis with the fewest faults when none passes', async () => {
    const { results } = await runTranslation([PRICE], () => ['Бұл 60 теңге емес.', 'Бұл 60 юань.']);
    expect(results).toEqual([{ text: 'Бұл 60 юань.', isUnverified: true }]);
  });

  it('returns the marked source when the model gives no text', async () => {
    expect((await runTranslation(['好。'], () => [''])).results).toEqual([
      { text: '好。', isUnverified: true },
    ]);
  });

  it('sends a long text in small greedy batches and keeps its order', async () => {
    const texts = createDistinctSentences(45, 44);
    const { results, tasks } = await runTranslation(texts, (text) => [text]);
    expect(results.map(({ text }) => text)).toEqual(texts);
    expect(tasks[0].beamWidth).toBe(1);
    expect(Math.max(...tasks.map(({ sentences }) => sentences.length))).toBeLessThanOrEqual(8);
  });

  it('starts no task after the signal has fired', async () => {
    const controller = new AbortController();
    const startedTasks = new Set();
    const translation = runTranslation(
      createDistinctSentences(45, 44),
      (text, task) => {
        startedTasks.add(task);
        controller.abort(new Error('The connection is closed.'));
        return [text];
      },
      controller.signal,
    );
    await expect(translation).rejects.toThrow('The connection is closed.');
    expect(startedTasks.size).toBe(1);
  });

  it('does not retry after a slow first stage', async () => {
    vi.useFakeTimers();
    const { results, tasks } = await runTranslation([PRICE], () => {
      vi.advanceTimersByTime(15_000);
      return ['Бұл 50 теңге.'];
    });
    expect(results[0].isUnverified).toBe(true);
    expect(tasks).toHaveLength(1);
  });

  it('refuses 1,000 distinct sentences before any model work', async () => {
    const proposeTexts = vi.fn();
    await expect(
      runTranslation(createDistinctSentences(1000, 2), proposeTexts),
    ).rejects.toMatchObject({ code: 'payload_too_large' });
    expect(proposeTexts).not.toHaveBeenCalled();
  });
});

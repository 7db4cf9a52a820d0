import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createOverlapDetector, readEvaluationTexts } from './evaluationOverlap';
import { REPOSITORY_DIRECTORY } from './files';

describe('createOverlapDetector', () => {
  const isNearDuplicate = createOverlapDetector([
    '这盒奥美拉唑28元，够吃两个星期。',
    'Түнде жөтелден ұйықтай алмай шығамын.',
  ]);

  it.each(['这盒奥美拉唑35元，够吃两个星期', 'ТҮНДЕ жөтелден ұйықтай алмай шықтым'])(
    'detects the near-duplicate %s',
    (text) => {
      expect(isNearDuplicate(text)).toBe(true);
    },
  );

  it.each(['奥美拉唑', 'Түнде ұйықтай алмаймын.', ''])('accepts the distinct text "%s"', (text) => {
    expect(isNearDuplicate(text)).toBe(false);
  });
});

it('keeps the evaluation sentences out of the generated phrase table', () => {
  const path = join(REPOSITORY_DIRECTORY, 'server/src/translation/generated/phraseTable.json');
  const phrases = new Set((JSON.parse(readFileSync(path, 'utf8')) as string[][]).flat());
  expect(readEvaluationTexts().filter((text) => phrases.has(text))).toEqual([]);
});

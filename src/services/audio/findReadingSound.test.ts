import { KAZAKH_LANGUAGES } from '@tildes/domain/languages';

import { findKazakhClip } from '@/content/kazakhAudio';
import { getPhraseText, loadPhrasebook } from '@/content/phrasebook';

import { findReadingSound } from './findReadingSound';

describe.each(KAZAKH_LANGUAGES)('%s without a device voice', (script) => {
  test('a phrasebook sentence has its bundled clip', () => {
    const [phrase] = loadPhrasebook()[0].sentences;
    expect(findReadingSound(getPhraseText(phrase, script), script, 'missing')).toEqual({
      kind: 'clip',
      clip: findKazakhClip(phrase.kkCyrl),
    });
  });

  test('any other sentence has no sound', () => {
    expect(findReadingSound('Түйе жайылып жүр.', script, 'missing')).toBeNull();
  });
});

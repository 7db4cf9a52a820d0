import { expect, it } from 'vitest';

import { listAllowedTokenIds } from '../../../../src/inference/speech/networks/vocabulary';

const WEIGHTS = {
  integers: new Map(Object.entries({ shared: 3, lang_size: 2, n_langs: 3 })),
  texts: new Map(Object.entries({ 'lang.1.own': 'ы', 'lang.2.own': 'ґ' })),
  tensors: new Map(),
  pieces: ['<blk>', '<unk>', '.', 'a', 'aґ', 'б', 'бы', 'ї', '<pad>'],
};

it.each([
  [0, ['<blk>', '.', 'a']],
  [1, ['<blk>', '.', 'a', 'б', 'бы']],
  [2, ['<blk>', '.', 'a', 'aґ', 'ї']],
])(
  'limits language %i to its blocks, without placeholders or foreign letters',
  (languageIndex, expected) => {
    const tokenIds = listAllowedTokenIds(WEIGHTS, languageIndex);
    expect(tokenIds.map((tokenId) => WEIGHTS.pieces[tokenId])).toEqual(expected);
  },
);

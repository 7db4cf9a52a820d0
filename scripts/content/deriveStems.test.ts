import { convertScript } from '@tildes/domain/script/convertScript';
import { deriveStems } from './deriveStems';
import { readKazakhText } from './steps/stems';

describe('deriveStems', () => {
  it('derives no stem for words that the rules convert', () => {
    expect(deriveStems('балалар мектепке барады', [])).toEqual([]);
  });

  it('derives one stem for all inflections of a loanword', () => {
    expect(deriveStems('эпителийдің эпителийге', [])).toEqual(['эпителий']);
  });

  it('derives no stem for a word that a listed stem covers', () => {
    expect(deriveStems('эпителийдің', ['эпителий'])).toEqual([]);
  });

  it('keeps the capital letter of a name', () => {
    expect(deriveStems('Ол Эльнараға барды.', [])).toEqual([expect.stringMatching(/^Эльнар/)]);
  });
});

it('converts each word of the content back to itself or to a homograph in the content', () => {
  const words = new Set(
    readKazakhText()
      .toLowerCase()
      .match(/\p{Script=Cyrillic}{2,}/gu),
  );
  const misspelledWords = [...words]
    .map((word) => convertScript(convertScript(word, 'kk-Arab'), 'kk-Cyrl').toLowerCase())
    .filter((word) => !words.has(word));
  expect(misspelledWords).toEqual([]);
});

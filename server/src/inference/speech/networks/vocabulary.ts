import { requireEntry } from './weightFile';
import type { WeightFile } from './weightFile';

export const BLANK_ID = 0;

const PLACEHOLDER_PATTERN = /^<.*>$/;

/** Characters that another language of the model declares as its own and this one does not. */
function listForeignCharacters(weights: WeightFile, languageIndex: number): Set<string> {
  const listOwnCharacters = (index: number): string[] => [
    ...(weights.texts.get(`lang.${index}.own`) ?? ''),
  ];
  const languageCount = requireEntry(weights.integers, 'n_langs');
  const characters = new Set([...Array(languageCount).keys()].flatMap(listOwnCharacters));
  for (const character of listOwnCharacters(languageIndex)) characters.delete(character);
  return characters;
}

/** Lists, in increasing order, the token ids that the joiner may emit for `languageIndex`. */
export function listAllowedTokenIds(weights: WeightFile, languageIndex: number): number[] {
  const sharedSize = requireEntry(weights.integers, 'shared');
  const blockSize = requireEntry(weights.integers, 'lang_size');
  const foreignCharacters = listForeignCharacters(weights, languageIndex);
  return [...weights.pieces.keys()].filter((tokenId) => {
    if (tokenId === BLANK_ID) return true;
    const piece = weights.pieces[tokenId];
    // The shared block and block 0 are open to every language.
    const blockIndex = tokenId < sharedSize ? 0 : Math.floor((tokenId - sharedSize) / blockSize);
    return (
      (blockIndex === 0 || blockIndex === languageIndex) &&
      !PLACEHOLDER_PATTERN.test(piece) &&
      ![...piece].some((character) => foreignCharacters.has(character))
    );
  });
}

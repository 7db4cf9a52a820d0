import { deriveHamzaWords } from './deriveHamzaWords';

it('lists only the words that need a hamza', () => {
  expect(deriveHamzaWords('Біз бізге бала')).toEqual(['біз']);
});

it('omits a word whose back-vowel homograph is in the text', () => {
  expect(deriveHamzaWords('төрт торт')).toEqual([]);
});

it('omits a rare word that can be a form of a back-vowel root', () => {
  expect(deriveHamzaWords('бөлсін')).toEqual([]);
});

it('lists a frequent word even if it can be a form of a back-vowel root', () => {
  expect(deriveHamzaWords('сіз '.repeat(30))).toEqual(['сіз']);
});

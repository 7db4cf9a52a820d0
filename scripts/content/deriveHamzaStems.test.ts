import { deriveHamzaStems, deriveHamzaWords } from './deriveHamzaStems';

describe('deriveHamzaStems', () => {
  it('lists one stem for the inflections of a front-vowel word', () => {
    const stems = deriveHamzaStems('нөмір нөмірі нөмірім');
    expect(stems.filter((stem) => stem.startsWith('нөм'))).toEqual(['нөмір']);
  });

  it('omits a stem whose back-vowel homograph is as frequent', () => {
    expect(deriveHamzaStems('төрт торт')).not.toContain('төрт');
  });

  it('omits a rare word that can be a form of a back-vowel root', () => {
    expect(deriveHamzaStems('бөлсін')).not.toContain('бөлсін');
  });

  it('lists a back-vowel word that a front-vowel stem would capture', () => {
    expect(deriveHamzaStems(`${'дәрі '.repeat(30)}дарын`)).toContain('дарын');
  });
});

describe('deriveHamzaWords', () => {
  it('omits a word that a stem covers', () => {
    expect(deriveHamzaWords('біздің', ['біз'])).toEqual({ words: [], homographs: [] });
  });

  it('lists a word whose back-vowel reading is rare', () => {
    expect(deriveHamzaWords(`${'үш '.repeat(30)}ұш`, []).words).toEqual(['үш']);
  });

  it('lists a word whose back-vowel reading is plausible as a homograph', () => {
    expect(deriveHamzaWords('өт өт өт от', []).homographs).toEqual(['өт']);
  });
});

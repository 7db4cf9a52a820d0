import { convertScript } from './convertScript';
import { applyRegionalTerms, localizeKazakh, removeRegionalTerms } from './regionalTerms';

describe.each([
  ['Қытайда', 'Жұңгода'],
  ['Қытайдың', 'Жұңгоның'],
  ['Қытайды', 'Жұңгоны'],
  ['Қытай тілін білемін', 'Ханзу тілін білемін'],
  ['қытай сөздігі', 'ханзу сөздігі'],
  ['қытайша', 'ханзуша'],
  ['қауіпті', 'хауіпті'],
  ['қаупі', 'хаупі'],
  ['құқығым', 'ұқығым'],
  ['Ауруханаға', 'Шипаханаға'],
  ['Шыңжаңнан Бейжіңге', 'Шинжяңнан Бейжиңге'],
])('the standard text %s', (standard, regional) => {
  it('gets the regional term with matching suffixes', () => {
    expect(applyRegionalTerms(standard)).toBe(regional);
  });

  it('is restored from localized Arabic script', () => {
    const cyrillic = convertScript(localizeKazakh(standard, 'kk-Arab'), 'kk-Cyrl');
    expect(removeRegionalTerms(cyrillic).toLowerCase()).toBe(standard.toLowerCase());
  });
});

it('replaces a term only at the start of a word', () => {
  expect(removeRegionalTerms('құқық')).toBe('құқық');
});

it('accepts an input-only term but never writes it', () => {
  expect(applyRegionalTerms(removeRegionalTerms('шипагерге'))).toBe('дәрігерге');
});

it.each([
  ['КТ-ға', 'CT-ға'],
  ['УДЗ-дан', 'Ультрадыбыстан'],
])('replaces the Russian abbreviation in %s', (standard, expected) => {
  expect(applyRegionalTerms(standard)).toBe(expected);
});

it('keeps standard terms for Cyrillic readers', () => {
  expect(localizeKazakh('Қытай', 'kk-Cyrl')).toBe('Қытай');
});

it('applies no regional term in plain script conversion', () => {
  expect(convertScript('Қытай', 'kk-Arab')).toBe('قىتاي');
});

import { convertScript } from './convertScript';
import { HAMZA } from './skeleton';

const convertToArabic = (text: string) => convertScript(text, 'kk-Arab');
const convertToCyrillic = (text: string) => convertScript(text, 'kk-Cyrl');
const convertWithoutHamzas = (text: string) =>
  convertToCyrillic(convertToArabic(text).replaceAll(HAMZA, ''));

describe('text without hamzas', () => {
  it.each([
    ['a numeral before a unit', 'Күніне төрт рет'],
    ['a numeral alone', 'Үш'],
    ['a frequent word', 'Бала үшін'],
    ['a two-letter word', 'Әр адам'],
    ['an inflection that the content lacks', 'Тісіміздің'],
    ['a back suffix after a mixed stem', 'Дәріханамызға'],
    ['a homograph beside another omitted hamza', 'Үш рет ісіп тұр'],
    ['a homograph by the next word', 'Бөліп төлеймін'],
    ['a homograph by the previous word', 'Жеңіңізді түріңіз'],
    ['a noun after an ordinal number', '5-үй'],
  ])('restores %s', (_, text) => {
    expect(convertWithoutHamzas(text)).toBe(text);
  });

  it.each([
    ['a more frequent back-vowel homograph', 'Ауырып тұр'],
    ['a back-vowel homograph by the previous word', 'Денем ысып тұр'],
    ['a back-vowel homograph by the next word', 'Торт жедім'],
    ['a back-vowel root that starts like a front-vowel stem', 'Жұрттың'],
    ['a back-vowel verb whose root is a homograph', 'Сызып'],
    ['a plausible back-vowel homograph when no other hamza is omitted', 'Қайта ысып тұр'],
    ['"hot" after a body part that can also swell', 'Бетім ысып кетті'],
    ['a suffix after a number', '6-ын'],
  ])('adds no hamza to %s', (_, text) => {
    expect(convertWithoutHamzas(text)).toBe(text);
  });

  it('ignores a word across punctuation as context', () => {
    expect(convertWithoutHamzas('Төрт. Жедім.')).toBe('Төрт. Жедім.');
  });
});

describe('text with some hamzas', () => {
  it('restores the omitted hamza of a numeral', () => {
    expect(convertToCyrillic('ۇش كۇننەن بەرى ءىشىم اۋىرىپ، جۇرەگىم اينىپ ءجۇر')).toBe(
      'Үш күннен бері ішім ауырып, жүрегім айнып жүр',
    );
  });

  it('reads a plausible back-vowel homograph as typed', () => {
    expect(convertToCyrillic(convertToArabic('Бір от'))).toBe('Бір от');
  });

  it('never overrides a typed hamza by context', () => {
    expect(convertToCyrillic(convertToArabic('Денем ісіп тұр'))).toBe('Денем ісіп тұр');
  });
});

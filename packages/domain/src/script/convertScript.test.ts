import fc from 'fast-check';
import { convertScript } from './convertScript';

const convertToArabic = (text: string) => convertScript(text, 'kk-Arab');
const convertToCyrillic = (text: string) => convertScript(text, 'kk-Cyrl');
const convertBothWays = (text: string) => convertToCyrillic(convertToArabic(text));

describe.each([
  ['бала', 'بالا'],
  ['сөз', 'ءسوز'],
  ['біздің', 'ءبىزدىڭ'],
  ['бізге', 'بىزگە'],
  ['бірақ', 'ءبىراق'],
  ['мұғалім', 'مۇعالىم'],
  ['бидай', 'ءبيداي'],
  ['бір-біріне', 'ءبىر-بىرىنە'],
  ['қызмет', 'قىزمەت'],
  ['жолымен', 'جولىمەن'],
  ['төмен', 'تومەن'],
  ['аю', 'ايۋ'],
  ['партия', 'پارتيا'],
  ['станция', 'ستانسيا'],
  ['лейкоцит', 'لەيكوتسيت'],
  ['юань', 'يۋان'],
  ['объект', 'وبيەكت'],
])('the word %s', (cyrillic, arabic) => {
  it('converts to Arabic script', () => {
    expect(convertToArabic(cyrillic)).toBe(arabic);
  });

  it('converts to Cyrillic', () => {
    expect(convertToCyrillic(arabic).toLowerCase()).toBe(cyrillic);
  });
});

describe('stems', () => {
  it.each([
    ['suffixes after a loanword', 'Комитеттерімізге'],
    ['a voiced final stop', 'Кітабымыз'],
    ['a soft sign that drops before a vowel', 'Фестивалі'],
    ['both roots of a compound', 'Әуекомпаниясы'],
    ['the last root of a place name', 'Аралтөбе'],
    ['a name whose hamza the last root removes', 'Әнуарбек'],
    ['an acronym', 'МРТ-ға'],
    ['an unlisted word from its international fragment', 'Инфильтратта'],
    ['ия before a suffix that starts with л', 'Бактериялар'],
    ['back vowels in a name that starts like a native root', 'Боллен'],
    ['a back suffix after у in a loanword', 'Референдумның'],
    ['a patronymic', 'Берікұлы'],
    ['a front root whose hamza the instrumental ending hides', 'Сөзбен'],
  ])('restores %s', (_, word) => {
    expect(convertBothWays(word)).toBe(word);
  });

  it('accepts both spellings of ц after н', () => {
    expect(convertToCyrillic('ستانتسيا')).toBe('Станция');
  });
});

describe('input variants', () => {
  it.each([
    ['high hamza', '\u0674سوز', 'Сөз'],
    ['a hamza vowel inside the word', 'س\u0676ز', 'Сөз'],
    ['high hamza yeh', 'ب\u0678ر', 'Бір'],
    ['heh and keheh', '\u06A9\u0647ل', 'Кел'],
    ['an omitted hamza', 'بىزدىڭ', 'Біздің'],
    ['a redundant hamza', 'ءدارىگەر', 'Дәрігер'],
    ['a detached hamza', 'ء تورت', 'Төрт'],
    ['alef with hamza above', '\u0623ر', 'Әр'],
    ['the Uyghur vowel carrier', '\u0626الما', 'Алма'],
    ['Uyghur ü', '\u0626\u06C8ش', 'Үш'],
    ['Uyghur ö', '\u0626\u06C6ت', 'Өт'],
    ['heh as a consonant', 'گاۋ\u0647ار', 'Гауһар'],
    ['the Arabic decimal separator', '\u0663\u066B\u0665', '3.5'],
    ['ghain', 'ا\u063Aا', 'Аға'],
    ['Farsi yeh as a vowel', 'ق\u06CCز', 'Қыз'],
    ['Farsi yeh as a consonant and a vowel', 'قا\u06CC\u06CCق', 'Қайық'],
    ['presentation forms', '\uFE91\uFE8E\uFEFB', 'Бала'],
    ['zero-width and bidi marks', '\u200Fبا\u200Cلا', 'Бала'],
    ['tatweel as padding', 'ب\u0640\u0640الا', 'Бала'],
    ['tatweel as a dash', 'اتا \u0640 انا', 'Ата - ана'],
    ['Arabic-Indic digits', '\u0663\u06F5', '35'],
  ])('reads %s', (_, arabic, expected) => {
    expect(convertToCyrillic(arabic)).toBe(expected);
  });

  it.each([
    ['Latin look-alikes', 'бiздiң cəлeм', 'біздің сәлем'],
    ['decomposed letters', 'үи\u0306', 'үй'],
    ['a soft hyphen', 'біз\u00ADге', 'бізге'],
  ])('folds %s in Cyrillic words', (_, typed, clean) => {
    expect(convertToArabic(typed)).toBe(convertToArabic(clean));
  });
});

describe('running text', () => {
  it('converts punctuation but not a decimal comma', () => {
    expect(convertToArabic('Иә, 3,5 пе?')).toBe('ءيا، 3,5 پە؟');
  });

  it.each(['{{count, number}}', 'WBC', '你好？', 'https://example.org/a?b=1', '👩‍⚕️'])(
    'leaves %s unchanged',
    (fragment) => {
      expect(convertToArabic(`бала ${fragment}`)).toBe(`بالا ${fragment}`);
    },
  );

  it('leaves a line without Kazakh unchanged', () => {
    expect(convertToArabic('Hello, how are you?')).toBe('Hello, how are you?');
  });

  it('keeps a Latin abbreviation that has a Kazakh suffix', () => {
    expect(convertToArabic('CTға')).toBe('CTعا');
  });

  it('accepts both scripts in one text', () => {
    expect(convertToCyrillic('Мен بالا емеспін')).toBe('Мен бала емеспін');
  });

  it('capitalizes the first word of each sentence and line', () => {
    const text = 'Сәлем! Қалың қалай? «Жақсы», деді.\nНан, сүт т. б. алдым.';
    expect(convertBothWays(text)).toBe(text);
  });

  it('capitalizes a name but not an adjective derived from it', () => {
    const text = 'Ол Қазақстанда қазақстандық дәрігерге барды.';
    expect(convertBothWays(text)).toBe(text);
  });
});

describe('properties', () => {
  const options = { seed: 1, numRuns: 500 };
  const createText = (characters: string) =>
    fc.string({ unit: fc.constantFrom(...characters), size: 'medium' });
  const cyrillicText = createText('аәбвгғдеёжзийкқлмнңоөпрстуұүфхһцчшщъыіьэюяӘҚІ  ,?.');
  const arabicText = createText('ءابۆگعدەجزيكقلمنڭوپرستۋۇفحھچشى  ،؟.');

  it('leaves no Cyrillic letter in Arabic-script output', () => {
    fc.assert(
      fc.property(cyrillicText, (text) => {
        expect(convertToArabic(text)).not.toMatch(/\p{Script=Cyrillic}/u);
      }),
      options,
    );
  });

  it('leaves no Arabic letter in Cyrillic output', () => {
    fc.assert(
      fc.property(arabicText, (text) => {
        expect(convertToCyrillic(text)).not.toMatch(/[\u0600-\u06FF]/);
      }),
      options,
    );
  });

  it('does not change text that is already in the target script', () => {
    fc.assert(
      fc.property(cyrillicText, (cyrillic) => {
        const arabic = convertToArabic(cyrillic);
        expect([convertToCyrillic(cyrillic), convertToArabic(arabic)]).toEqual([cyrillic, arabic]);
      }),
      options,
    );
  });

  it('keeps every unambiguous consonant in a round trip', () => {
    const extractConsonants = (text: string) =>
      text.toLowerCase().replace(/[^бвгғджзкқлмнңпрфхһч]/g, '');
    fc.assert(
      fc.property(cyrillicText, (text) => {
        expect(extractConsonants(convertBothWays(text))).toBe(extractConsonants(text));
      }),
      options,
    );
  });

  it('does not change text without Kazakh', () => {
    fc.assert(
      fc.property(createText('aceipWB09 ,;?.\n{}血糖，😀'), (text) => {
        expect([convertToArabic(text), convertToCyrillic(text)]).toEqual([text, text]);
      }),
      options,
    );
  });
});

import { readGlossary } from '../sourceTables';
import { createGlossaryEntry } from './glossary';

const entries = readGlossary().map(createGlossaryEntry);

function findEntry(chineseName: string) {
  return entries.find((entry) => entry.names.zh.includes(chineseName))!;
}

describe('glossary entries', () => {
  it('gives a printed variant the code of its term', () => {
    expect(findEntry('谷丙转氨酶').codes).toContain('ALT');
  });

  it('accepts an ambiguous form in a translation but not as a signal in a source', () => {
    const { sourceStems, targetStems } = findEntry('子宫');
    expect(targetStems.kk).toContain('жатыр');
    expect(sourceStems.kk).not.toContain('жатыр');
  });

  it('gives a form label no source stems', () => {
    expect(findEntry('单位').sourceStems).toEqual({ kk: [], zh: [], en: [], ru: [] });
  });

  it('omits a source stem that is short enough to start unrelated words', () => {
    expect(findEntry('血液').sourceStems.kk).not.toContain('қан');
  });

  it('assigns each Chinese name to one term', () => {
    const names = entries.flatMap((entry) => entry.names.zh);
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });
});

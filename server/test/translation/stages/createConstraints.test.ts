import { describe, expect, it } from 'vitest';
import { createSentence } from '../../../src/translation/checks/sentence';
import { createConstraints } from '../../../src/translation/stages/createConstraints';

describe('createConstraints', () => {
  const constraints = createConstraints(createSentence('二甲双胍12.5元。', 'zh'), 'kk');

  it('requires the term and the price', () => {
    expect(constraints.requiredStems).toEqual([[' метформин'], [' 12,5 юань']]);
  });

  it.each(['0991', '123456789012345678'])('requires every digit of the identifier %s', (digits) => {
    const { requiredStems } = createConstraints(createSentence(`这是${digits}。`, 'zh'), 'kk');
    expect(requiredStems).toEqual([[` ${digits}`]]);
  });

  it('bans only the other currencies', () => {
    expect(constraints.bannedStrings).toContain('5 теңге');
    expect(constraints.bannedStrings).not.toContain('5 юань');
  });

  it('finds a Kazakh term under its suffixes', () => {
    const { requiredStems } = createConstraints(createSentence('Пенициллиндерден.', 'kk'), 'zh');
    expect(requiredStems).toEqual([expect.arrayContaining(['青霉素'])]);
  });

  it('ignores a Chinese term inside another word', () => {
    expect(
      createConstraints(createSentence('阿富汗是发展中国家。', 'zh'), 'kk').requiredStems,
    ).toEqual([]);
  });
});

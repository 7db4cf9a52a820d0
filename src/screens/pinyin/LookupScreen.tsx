import { createSyllableIndex } from '@tildes/domain/pinyin/syllableIndex';
import { useMemo, useState, type ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { CharacterGrid } from '@/components/lessons/CharacterGrid';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { loadCharacters } from '@/content/characters';
import { useI18n } from '@/i18n/useI18n';

export function LookupScreen(): ReactNode {
  const { t } = useI18n();
  const index = useMemo(() => createSyllableIndex(loadCharacters()), []);
  // Without a syllable, every character of the letter is shown.
  const [selection, setSelection] = useState<{ letter: string; syllable?: string }>({
    letter: 'A',
  });
  const letterEntries = index.filter(({ letter }) => letter === selection.letter);
  const characters = letterEntries
    .filter(({ syllable }) => !selection.syllable || syllable === selection.syllable)
    .map(({ character }) => character);

  return (
    <Screen layout="fixed" header={<LessonHeader title={t('pinyin.lookup')} />}>
      <SectionTitle>{t('pinyin.firstLetter')}</SectionTitle>
      <ChipBar>
        {[...new Set(index.map(({ letter }) => letter))].map((letter) => (
          <Chip
            key={letter}
            label={letter}
            language="en"
            isSelected={letter === selection.letter}
            onPress={() => setSelection({ letter })}
          />
        ))}
      </ChipBar>
      <SectionTitle>{t('pinyin.syllable')}</SectionTitle>
      <ChipBar key={selection.letter}>
        <Chip
          label={t('common.all')}
          isSelected={!selection.syllable}
          onPress={() => setSelection({ letter: selection.letter })}
        />
        {[...new Set(letterEntries.map(({ syllable }) => syllable))].map((syllable) => (
          <Chip
            key={syllable}
            label={syllable}
            language="en"
            isSelected={syllable === selection.syllable}
            onPress={() => setSelection({ ...selection, syllable })}
          />
        ))}
      </ChipBar>
      <SectionTitle>
        {t('characters.count', { count: characters.length, total: characters.length })}
      </SectionTitle>
      <CharacterGrid key={`${selection.letter}/${selection.syllable}`} characters={characters} />
    </Screen>
  );
}

import type { LetterForm } from '@tildes/domain/study/letterForms';
import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/audio/PlayButton';
import { usePlayback } from '@/components/audio/usePlayback';
import { repeatSounds, useLessonSounds } from '@/components/lessons/useLessonSounds';
import { LearningOptionsButton } from '@/components/options/LearningOptionsButton';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { loadKidsLetters, type FormExample, type KidsLetter } from '@/content/letters';
import { findWord } from '@/content/words';
import { useI18n } from '@/i18n/useI18n';
import type { Sound } from '@/services/audio/sounds';

import { FormSelector } from './FormSelector';
import { KidsCard } from './KidsCard';
import { LetterPager } from './LetterPager';
import { SwipeView } from './SwipeView';

export function KidsAlphabetScreen(): ReactNode {
  const { t } = useI18n();
  const letters = loadKidsLetters();
  const [{ index, form }, setSelection] = useState({ index: 0, form: letters[0].defaultForm });
  const { playSounds } = usePlayback();
  const { getKazakhSounds } = useLessonSounds();
  const letter = letters[index];

  function getWordSounds(example: FormExample | null): Sound[] {
    const word = example && findWord(example.wordId);
    return word ? getKazakhSounds(word.kkCyrl) : [];
  }

  function getCardSounds({ spokenText, examples }: KidsLetter, shownForm: LetterForm): Sound[] {
    return [
      ...getKazakhSounds(spokenText),
      { kind: 'pause', durationMs: 350 },
      ...getWordSounds(examples[shownForm]),
    ];
  }

  function stepLetter(step: number): void {
    const nextIndex = (index + step + letters.length) % letters.length;
    const nextLetter = letters[nextIndex];
    setSelection({ index: nextIndex, form: nextLetter.defaultForm });
    void playSounds(getCardSounds(nextLetter, nextLetter.defaultForm));
  }

  function selectForm(nextForm: LetterForm): void {
    setSelection({ index, form: nextForm });
    void playSounds(getWordSounds(letter.examples[nextForm]));
  }

  const header = (
    <BackHeader title={t('alphabet.kidsTitle')}>
      <AppText
        language="en"
        variant="button"
        fixedSize={14}
        color="textSecondary"
      >{`${index + 1} / ${letters.length}`}</AppText>
      <LearningOptionsButton />
    </BackHeader>
  );

  return (
    <Screen layout="fixed" header={header}>
      {/* The iOS back gesture would take the swipe to the previous letter. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <SwipeView onStep={stepLetter}>
        <KidsCard
          letter={letter}
          form={form}
          onPlayLetter={() => playSounds(getKazakhSounds(letter.spokenText))}
          onPlayWord={() => selectForm(form)}
        />
      </SwipeView>
      <FormSelector glyph={letter.arabic} selectedForm={form} onSelect={selectForm} />
      <LetterPager onStep={stepLetter}>
        <PlayButton
          isLarge
          variant="primary"
          getSounds={() => repeatSounds(getCardSounds(letter, form))}
        />
      </LetterPager>
    </Screen>
  );
}

import type { LetterForm } from '@tildes/domain/study/letterForms';
import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PlayButton } from '@/components/audio/PlayButton';
import { usePlayback } from '@/components/audio/usePlayback';
import { Pager } from '@/components/lessons/Pager';
import { ProgressCount } from '@/components/lessons/ProgressCount';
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
    return word ? getKazakhSounds(word.audio) : [];
  }

  function getCardSounds({ audio, formExamples }: KidsLetter, shownForm: LetterForm): Sound[] {
    return [
      ...getKazakhSounds(audio),
      { kind: 'pause', durationMs: 350 },
      ...getWordSounds(formExamples[shownForm]),
    ];
  }

  function selectLetter(nextIndex: number): void {
    const nextLetter = letters[nextIndex];
    setSelection({ index: nextIndex, form: nextLetter.defaultForm });
    void playSounds(getCardSounds(nextLetter, nextLetter.defaultForm));
  }

  function selectForm(nextForm: LetterForm): void {
    setSelection({ index, form: nextForm });
    void playSounds(getWordSounds(letter.formExamples[nextForm]));
  }

  const header = (
    <BackHeader title={t('alphabet.kidsTitle')}>
      <ProgressCount value={index + 1} max={letters.length} />
      <LearningOptionsButton />
    </BackHeader>
  );

  return (
    <Screen layout="fixed" header={header}>
      {/* The iOS back gesture would take the swipe to the previous letter. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <SwipeView onStep={(step) => selectLetter((index + step + letters.length) % letters.length)}>
        <KidsCard
          letter={letter}
          form={form}
          onPlayLetter={() => playSounds(getKazakhSounds(letter.audio))}
          onPlayWord={() => selectForm(form)}
        />
      </SwipeView>
      <FormSelector letter={letter} selectedForm={form} onSelect={selectForm} />
      <Pager catalogue="alphabet" index={index} count={letters.length} onChange={selectLetter}>
        <PlayButton
          isLarge
          variant="primary"
          getSounds={() => repeatSounds(getCardSounds(letter, form))}
        />
      </Pager>
    </Screen>
  );
}

import { createQuestions, type ExerciseType, type Question } from '@tildes/domain/pinyin/exercises';
import { useState } from 'react';

import { loadExerciseSource } from '@/content/characters';
import { playHaptic } from '@/services/haptics';

import { saveExerciseResult } from './exerciseResults';

export interface Mistake {
  question: Question;
  choice: string;
}

interface Round {
  questions: Question[];
  /** Equals the question count once the round is over. */
  questionIndex: number;
  /** The option chosen for the current question, or null until it is answered. */
  choice: string | null;
  mistakes: Mistake[];
}

interface Exercise extends Round {
  chooseOption: (option: string) => void;
  showNextQuestion: () => void;
  restartExercise: () => void;
}

function createRound(type: ExerciseType): Round {
  const questions = createQuestions(type, loadExerciseSource(), Math.random);
  return { questions, questionIndex: 0, choice: null, mistakes: [] };
}

/** Runs a round of questions. Its result is stored as soon as the last one is answered. */
export function useExercise(type: ExerciseType): Exercise {
  const [round, setRound] = useState(() => createRound(type));
  const { questions, questionIndex } = round;

  function chooseOption(choice: string): void {
    if (round.choice !== null) return;
    const question = questions[questionIndex];
    const isCorrect = choice === question.answer;
    const mistakes = isCorrect ? round.mistakes : [...round.mistakes, { question, choice }];
    setRound({ ...round, choice, mistakes });
    playHaptic(isCorrect ? 'success' : 'error');

    const total = questions.length;
    if (questionIndex === total - 1)
      void saveExerciseResult({ type, total, score: total - mistakes.length });
  }

  return {
    ...round,
    chooseOption,
    showNextQuestion: () => setRound({ ...round, questionIndex: questionIndex + 1, choice: null }),
    restartExercise: () => setRound(createRound(type)),
  };
}

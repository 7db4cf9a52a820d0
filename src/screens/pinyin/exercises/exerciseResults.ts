import { EXERCISE_TYPES } from '@tildes/domain/pinyin/exercises';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createRecordRepository } from '@/storage/recordRepository';

const exerciseResultSchema = z.object({
  id: z.string(),
  type: z.enum(EXERCISE_TYPES),
  score: z.int().min(0),
  total: z.int().min(1),
  at: z.iso.datetime(),
});

type ExerciseResult = z.infer<typeof exerciseResultSchema>;

export const exerciseResultRepository = createRecordRepository(
  'exerciseResults',
  { schema: exerciseResultSchema },
  (result) => result.id,
);

export function saveExerciseResult(result: Omit<ExerciseResult, 'id' | 'at'>): Promise<boolean> {
  return exerciseResultRepository.saveRecord({
    ...result,
    id: randomUUID(),
    at: new Date().toISOString(),
  });
}

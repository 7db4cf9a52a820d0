import type { ProgressByWordId } from '@tildes/domain/study/scheduling';
import { WORD_CATEGORIES, type Word, type WordCategory } from '@tildes/domain/study/word';
import { router, useLocalSearchParams } from 'expo-router';

export interface WordFilter {
  category: WordCategory | undefined;
  isFavouritesOnly: boolean;
}

export function filterWords(
  words: Word[],
  { category, isFavouritesOnly }: WordFilter,
  progressByWordId: ProgressByWordId,
): Word[] {
  return words.filter(
    (word) =>
      (!category || word.category === category) &&
      (!isFavouritesOnly || progressByWordId.get(word.id)?.favourite),
  );
}

export function openMemorisation({ category, isFavouritesOnly }: WordFilter): void {
  router.navigate({
    pathname: '/learn/memorise',
    params: { category, favourites: String(isFavouritesOnly) },
  });
}

/** The filter that `openMemorisation` put in the route. */
export function useRouteFilter(): WordFilter {
  const params = useLocalSearchParams<{ category?: string; favourites?: string }>();
  return {
    category: WORD_CATEGORIES.find((category) => category === params.category),
    isFavouritesOnly: params.favourites === 'true',
  };
}

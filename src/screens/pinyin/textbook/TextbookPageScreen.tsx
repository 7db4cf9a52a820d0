import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { Pager } from '@/components/lessons/Pager';
import { KeepAwake } from '@/components/KeepAwake';
import { Screen } from '@/components/Screen';
import { loadTextbook } from '@/content/pinyinLessons';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';

import { useSyllablePlayback } from '../useSyllablePlayback';
import { createPageSteps, PAGE_SECTIONS } from './pageSteps';
import { PageView } from './PageView';

export function TextbookPageScreen(): ReactNode {
  const { t } = useI18n();
  const pages = loadTextbook();
  const requestedNumber = Number(useLocalSearchParams<{ page: string }>().page);
  const pageNumber = pages[requestedNumber - 1] ? requestedNumber : 1;
  const page = pages[pageNumber - 1];
  const steps = createPageSteps(page);
  const playback = useSyllablePlayback();
  const isReading = playback.isPlayingSequence;

  function readPage(): void {
    playback.playSteps(PAGE_SECTIONS.flatMap((section) => steps[section].flat()));
  }

  function selectPage(index: number): void {
    playback.stopSteps();
    router.setParams({ page: index + 1 });
  }

  const footer = (
    <Pager
      catalogue="pinyin"
      index={pageNumber - 1}
      count={pages.length}
      isCyclic={false}
      onChange={selectPage}
    >
      <Button
        icon={isReading ? 'stop' : 'volume-high'}
        label={t(isReading ? 'speech.stopPlayback' : 'pinyin.readPage')}
        onPress={isReading ? playback.stopSteps : readPage}
        style={layoutStyles.fill}
      />
    </Pager>
  );

  return (
    <Screen
      layout="bare"
      header={<LessonHeader title={t('pinyin.lesson', { number: pageNumber })} />}
      footer={footer}
    >
      <PageView key={pageNumber} page={page} steps={steps} playback={playback} />
      {isReading && <KeepAwake />}
    </Screen>
  );
}

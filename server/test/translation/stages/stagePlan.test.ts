import { describe, expect, it } from 'vitest';
import { planStages } from '../../../src/translation/stages/stagePlan';

const LONG_SENTENCE =
  '这里是英国殖民者占领的地方，所以如果你想寻找这片领土殖民历史的证据，这里是一个很好的起点。';
const LONG_KAZAKH_SENTENCE =
  'Қала әкімдігі келесі жылы өзен жағасында үлкен саябақ пен жаңа мұражай салынатынын хабарлады.';
const LONG_RUSSIAN_SENTENCE =
  'Городские власти сообщили, что в следующем году на берегу реки появятся большой парк и музей.';

describe('planStages', () => {
  it.each([
    ['zh', 'kk', '请坐。', { adapterScale: 1, usesPivot: false }],
    ['zh', 'kk', LONG_SENTENCE, { adapterScale: 0, usesPivot: true }],
    ['zh', 'kk', `请记住，${LONG_SENTENCE}`, { adapterScale: 0.75, usesPivot: false }],
    ['kk', 'zh', LONG_KAZAKH_SENTENCE, { adapterScale: 0, usesPivot: true }],
    ['kk', 'en', LONG_KAZAKH_SENTENCE, { adapterScale: 0.5, usesPivot: false }],
    ['kk', 'zh', `Меніңше, маған айтқандай, ${LONG_KAZAKH_SENTENCE}`, { adapterScale: 0.75 }],
    ['ru', 'kk', LONG_RUSSIAN_SENTENCE, { adapterScale: 0, usesPivot: false }],
    ['en', 'kk', 'Take aspirin.', { adapterScale: 1, usesPivot: false }],
    ['en', 'kk', 'Tom likes music.', { adapterScale: 0.5, usesPivot: false }],
    ['zh', 'ru', '请吃阿司匹林。', { adapterScale: 0, usesPivot: false }],
  ] as const)('starts %s to %s for %s with %j', (source, target, text, expected) => {
    expect(planStages(text, { source, target })[0]).toMatchObject(expected);
  });
});

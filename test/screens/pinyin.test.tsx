import { useKeepAwake } from 'expo-keep-awake';
import { fireEvent, screen } from 'expo-router/testing-library';

import { loadExerciseSource } from '@/content/characters';

import { listPlayedSyllables } from '../listPlayedSyllables';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';

const openLesson = (path: string) => renderWithProviders({ url: `/learn/pinyin/${path}` });

describe('tables', () => {
  test('tapping an item plays it and shows its Kazakh hint', async () => {
    const adapters = await openLesson('tables/finals');
    await pressControl('ang');
    expect(listPlayedSyllables(adapters)).toEqual(['āng']);
    expect(screen.getByText('«Таң» сөзінің соңы сияқты.')).toBeOnTheScreen();
  });

  test('switching the voice plays the item in that voice', async () => {
    const adapters = await openLesson('tables/initials');
    await pressControl('B · Female');
    expect(listPlayedSyllables(adapters, 'B')).toEqual(['bō']);
  });

  test('the neutral tone does not play as the first tone', async () => {
    const adapters = await openLesson('tables/tones');
    await pressControl('Neutral tone');
    expect(listPlayedSyllables(adapters)).toEqual(['ma']);
  });
});

test('blending keeps the other parts when the initial changes', async () => {
  const adapters = await openLesson('blending');
  await pressControl('x');
  adapters.files.extractClip.mockClear();
  await pressControl('Blend');
  await advanceTime(3000);
  expect(listPlayedSyllables(adapters)).toEqual(['xī', 'yī', 'āo', 'ǎo', 'xiǎo']);
});

test('the lookup narrows by letter and then by syllable', async () => {
  await openLesson('lookup');
  await pressControl('M');
  await pressControl('mao');
  expect(screen.getByText('猫')).toBeOnTheScreen();
  expect(screen.queryByText('妈')).toBeNull();
});

describe('textbook', () => {
  async function startReading() {
    const adapters = await openLesson('textbook/3');
    await pressControl('Read the page');
    return adapters;
  }

  test('tapping a character plays its syllable', async () => {
    const adapters = await openLesson('textbook/3');
    await pressControl('骑 qí');
    expect(listPlayedSyllables(adapters)).toEqual(['qí']);
  });

  test('reading highlights each syllable in turn', async () => {
    await startReading();
    expect(screen.getByRole('button', { selected: true })).toHaveTextContent('b');
    await advanceTime(500);
    expect(screen.getByRole('button', { selected: true })).toHaveTextContent('p');
  });

  test('the screen stays on during the reading', async () => {
    await startReading();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('a link to a page that does not exist opens the first', async () => {
    await openLesson('textbook/1.5');
    expect(screen.getByText('Lesson 1')).toBeOnTheScreen();
  });

  test('turning the page stops the reading', async () => {
    const adapters = await startReading();
    await pressControl('Next page');
    await advanceTime(5000);
    expect(screen.getByText('Lesson 4')).toBeOnTheScreen();
    expect(listPlayedSyllables(adapters)).toEqual(['bō']);
  });
});

describe('exercises', () => {
  const pinyinByWord = new Map(
    loadExerciseSource().vocabulary.map(({ zh, pinyin }) => [zh, pinyin]),
  );

  async function pickWord(isCorrect: boolean) {
    const option = (await screen.findAllByRole('radio')).find(
      ({ props }) =>
        (screen.queryByText(pinyinByWord.get(props.accessibilityLabel)!) !== null) === isCorrect,
    );
    fireEvent.press(option!);
  }

  async function finishRound(mistakeCount: number) {
    for (let index = 0; index < 10; index++) {
      await pickWord(index >= mistakeCount);
      await pressControl('Continue');
    }
  }

  beforeEach(() => openLesson('exercises/recognise'));

  test('a right answer is confirmed at once', async () => {
    await pickWord(true);
    expect(screen.getByText('Correct!')).toBeOnTheScreen();
  });

  test('a wrong answer cannot be changed', async () => {
    await pickWord(false);
    await pickWord(true);
    expect(screen.getByText(/^The answer is/)).toBeOnTheScreen();
  });

  test('the score screen lists the mistakes', async () => {
    await finishRound(2);
    expect(screen.getByText('8 / 10')).toBeOnTheScreen();
    expect(screen.getAllByText(/^You chose/)).toHaveLength(2);
  });

  test('a double tap on the last "Continue" leaves the score screen open', async () => {
    await finishRound(0);
    await pressControl('New questions');
    expect(screen.getByText('No mistakes!')).toBeOnTheScreen();
  });

  test('a result is listed after a restart', async () => {
    await finishRound(1);
    await relaunchApp({ url: '/learn/pinyin' });
    expect(await screen.findByText('9 / 10')).toBeOnTheScreen();
  });
});

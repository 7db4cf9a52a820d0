import { countStreak } from './streak';

const DATES = ['2026-12-30', '2026-12-31', '2027-01-01'];

const getDateIn = (timeZone: string, instant: string) =>
  new Date(instant).toLocaleDateString('sv', { timeZone });

test('counts consecutive dates across the end of a year', () => {
  expect(countStreak(DATES, '2027-01-01')).toBe(3);
});

test('holds after midnight while the new day is open', () => {
  expect(countStreak(DATES, '2027-01-02')).toBe(3);
});

test('is zero after a missed day', () => {
  expect(countStreak(DATES, '2027-01-03')).toBe(0);
});

test('starts from one after a missed day', () => {
  expect(countStreak([...DATES, '2027-01-03'], '2027-01-03')).toBe(1);
});

test('is unchanged by a move from Beijing to Almaty, where it is still yesterday', () => {
  const dates = ['Asia/Shanghai', 'Asia/Almaty'].map((zone) =>
    getDateIn(zone, '2027-01-01T00:30+08:00'),
  );
  expect(dates).toEqual(['2027-01-01', '2026-12-31']);
  expect(dates.map((today) => countStreak(DATES, today))).toEqual([3, 3]);
});

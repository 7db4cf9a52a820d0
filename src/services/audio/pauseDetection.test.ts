import { endsInPause } from './pauseDetection';

const repeatLevel = (level: number, seconds: number) => Array(seconds * 10).fill(level);

test.each([
  ['quiet', -35, -60],
  ['loud', -8, -33],
])('finds a pause after speech on a %s meter', (_, speechLevel, roomLevel) => {
  expect(endsInPause([...repeatLevel(speechLevel, 1), ...repeatLevel(roomLevel, 2)])).toBe(true);
});

test('waits while nobody has spoken yet', () => {
  expect(endsInPause(repeatLevel(-60, 10))).toBe(false);
});

test('waits through a breath between sentences', () => {
  expect(endsInPause([...repeatLevel(-20, 3), ...repeatLevel(-60, 1)])).toBe(false);
});

test('does not take the tap on the button for speech', () => {
  expect(endsInPause([-10, ...repeatLevel(-60, 3)])).toBe(false);
});

test('finds no pause in a room nearly as loud as the speaker', () => {
  expect(endsInPause([...repeatLevel(-15, 2), ...repeatLevel(-24, 5)])).toBe(false);
});

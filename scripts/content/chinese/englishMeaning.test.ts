import { summarizeDefinition } from './englishMeaning';

it.each([
  ['surname Li/plum', 'plum'],
  ['green/(slang) to cheat on', 'green'],
  ['(bound form) book (of (any) kind)/CL:本[ben3]', 'book'],
  ['one; two/three/four', 'one; two; three'],
  ['variant of 后[hou4]', ''],
])('summarizes "%s" as "%s"', (definition, expected) => {
  expect(summarizeDefinition(definition)).toBe(expected);
});

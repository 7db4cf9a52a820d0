import { stemTerm } from './stemTerm';

it.each([
  ['kk', 'бүйрек', ['бүйрек', 'бүйрег']],
  ['kk', 'қан қысымы', ['қан қысым']],
  ['kk', 'лейкоциттер', ['лейкоцит']],
  ['kk', 'Павлодар', ['павлодар']],
  ['ru', 'жёлчный пузырь', ['желчн пузыр']],
  ['ru', 'таблетка', ['таблетк', 'таблеток']],
  ['en', 'kidney stones', ['kidney stone']],
  ['en', 'allergy', ['allergy', 'allergies']],
  ['zh', 'B超', ['b超']],
] as const)('stems the %s term %s', (language, term, expected) => {
  expect(stemTerm(term, language)).toEqual(expected);
});

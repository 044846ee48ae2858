import { isSameTypedText } from './typedText';

it.each([
  ['a curly apostrophe', 'Ana’s coins', "Ana's coins"],
  ['extra spaces', ' Old  coins ', 'Old coins'],
  ['a decomposed accent', 'E\u0301cus', 'Écus'],
])('ignores %s', (_, typedText, name) => {
  expect(isSameTypedText(typedText, name)).toBe(true);
});

it.each(['Coin', 'coins', ''])('tells "%s" from "Coins"', typedText => {
  expect(isSameTypedText(typedText, 'Coins')).toBe(false);
});

import {getCaptionExcerpt, splitMentions} from './captions';

it.each([
  ['For @maya_r.', ['@maya_r']],
  ['(@Maya_R)', ['@Maya_R']],
  ['For @maya_reed', []],
  ['Write to hello@maya_r.example', []],
])('finds the mentions in "%s"', (text, expectedSegments) => {
  const mentions = splitMentions(text, [{handle: 'maya_r'}]).filter(
    ({user}) => user,
  );

  expect(mentions.map(({segment}) => segment)).toEqual(expectedSegments);
});

it.each([
  ['a short caption', 'Copper curls', 'Copper curls'],
  ['three lines', 'One\nTwo\nThree', 'One\nTwo'],
  ['a word across the limit', `${'a'.repeat(115)} @maya_r`, 'a'.repeat(115)],
  ['astral code points', '💅'.repeat(121), '💅'.repeat(120)],
])('builds the excerpt of %s', (_, caption, expectedExcerpt) => {
  expect(getCaptionExcerpt(caption)).toBe(expectedExcerpt);
});

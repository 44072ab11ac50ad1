import { tidy, typedText } from './text.helper';

test.each([
  ['a direction mark', '\u200e'],
  ['joiners and spaces', '\u200d \u2060 \u200c'],
  ['a soft hyphen', '\u00ad'],
  ['a variation selector', '\ufe0f'],
  ['a Hangul filler', '\u3164'],
  ['a Braille blank', '\u2800'],
  ['a tag character', '\u{e0020}'],
])('text of only %s is empty', (_, text) => {
  expect(tidy(text)).toBe('');
});

test('multiline text of only invisible characters is empty', () => {
  expect(typedText(10, { multiline: true }).parse('\u200e\n\u200f')).toBe('');
});

test.each(['علی\u200cرضا', '\u200fשלום\u200e', '👩\u200d🔧', 'हिन्दी'])(
  'the visible text %s is unchanged',
  text => {
    expect(tidy(text)).toBe(text);
  }
);

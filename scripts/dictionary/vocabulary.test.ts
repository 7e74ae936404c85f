import { toPinyin } from '@/romanization/pinyin/toPinyin';
import { CLASS } from '@/romanization/pinyin/wordClasses';

import { LISTED_CLASSES } from './classify';
import { applyStatements, parseStatement, readStatements } from './vocabulary';

function lexiconAfter(...lines) {
  const lexicon = new Map([
    ['干', { pinyin: ['gàn'], choices: [] }],
    ['肚', { pinyin: ['dù'], choices: [] }],
  ]);
  applyStatements(lexicon, lines.map(parseStatement));
  return lexicon;
}

test('a new word takes its other readings from the corrected characters', () => {
  expect(lexiconAfter('肚 dǔ in: 干肚', '干 gān').get('干肚').pinyin).toEqual([
    'gān',
    'dǔ',
  ]);
});

test('a condition adds a reading and keeps the usual one', () => {
  expect(lexiconAfter('干 gān before: 杯 布').get('干')).toEqual({
    pinyin: ['gàn'],
    choices: [{ kind: 'before', cues: ['杯', '布'], pinyin: ['gān'] }],
  });
});

test.each(['干', '干 gān gān', '干 gān in: 肚丝', '干 gān near: 杯'])(
  'refuses the line %j',
  line => {
    expect(() => parseStatement(line)).toThrow(line);
  },
);

test('classes.txt names only classes that exist', () => {
  const names = [...LISTED_CLASSES.values()].flat();
  expect(Object.keys(CLASS)).toEqual(expect.arrayContaining(names));
});

// Fails after an edit without a rebuild, and where two lines disagree.
test.each(['everyday', 'menus', 'names', 'places', 'prose'])(
  'the dictionary reads the words of %s.txt as listed',
  name => {
    const misread = readStatements(name)
      .filter(({ condition, head }) => !condition && head !== '一')
      .flatMap(({ words, pinyin }) =>
        words.filter(
          word =>
            word.length > 1 &&
            !toPinyin(word, 'zh-Hans').includes(pinyin.join(' ')),
        ),
      );
    expect(misread).toEqual([]);
  },
);

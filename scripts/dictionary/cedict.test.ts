import { withToneMark } from '@/romanization/pinyin/toneMarks';

import { parseCedict } from './cedict';

test.each([
  ['hao3', 'hǎo'],
  ['Lu:4', 'lǜ'],
  ['lu:e4', 'lüè'],
  ['gou3', 'gǒu'],
  ['gui4', 'guì'],
  ['liu2', 'liú'],
  ['ma5', 'ma'],
  ['m2', 'ḿ'],
])('writes %s as %s', (numbered, marked) => {
  expect(withToneMark(numbered)).toBe(marked);
});

test('leaves out headwords with digits or an unknown reading', () => {
  const entries = parseCedict(
    [
      '88 88 [ba1 ba1] /bye/',
      '々 々 [xx5] /mark/',
      '銀行 银行 [yin2 hang2] /bank/',
    ].join('\n'),
  );
  expect(entries).toMatchObject([
    { traditional: '銀行', simplified: '银行', pinyin: ['yín', 'háng'] },
  ]);
});

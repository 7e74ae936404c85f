import { markToneDigits } from './toneMarks';

test.each([
  ['hao3 chi1', 'hǎo chī'],
  ['ni3hao3ma5?', 'nǐhǎoma?'],
  ['xie4xie0', 'xièxie'],
  ['lv4 nu:3 lüe4 LV4 jv4', 'lǜ nǚ lüè LǛ jù'],
  ['Bei3jing1 Ou1zhou1 A1yi2', 'Běijīng Ōuzhōu Āyí'],
  ['gui4 liu4 xiong2 zhuang1 er4', 'guì liù xióng zhuāng èr'],
  ['nar3 na3r', 'nǎr nǎr'],
  ['nihao3 nǐhao3', 'nihǎo nǐhǎo'],
  ['hao３', 'hǎo'],
  ['302 hao4, 5yuan2, 2 ge4', '302 hào, 5yuán, 2 gè'],
])('%s is offered as %s', (typed, marked) => {
  expect(markToneDigits(typed)).toBe(marked);
});

test.each(['zhu302', 'yao2.5', 'A4 B2 T3', 'mp3', 'iPhone5', 'room1', 'hao6'])(
  '%s holds no tone',
  text => expect(markToneDigits(text)).toBe(text),
);

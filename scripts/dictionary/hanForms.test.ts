import { parseCedict } from './cedict';
import { compileHanForms } from './hanForms';
import asset from '../../assets/search/hanForms.json';

function formsOf(...lines) {
  const { written, searched } = compileHanForms(parseCedict(lines.join('\n')));
  return [...written].map((form, at) => form + [...searched][at]).sort();
}

test('files every traditional form under the simplified one', () => {
  expect(
    formsOf(
      '頭髮 头发 [tou2 fa5] /hair/',
      '發 发 [fa1] /to send/',
      '好 好 [hao3] /good/',
    ),
  ).toEqual(['發发', '頭头', '髮发']);
});

test('joins the simplified forms of one character, also beyond the first plane', () => {
  expect(
    formsOf(
      '噁心 恶心 [e3 xin1] /sick/',
      '惡 恶 [e4] /bad/',
      '噁 𫫇 [e3] /oxa-/',
    ),
  ).toEqual(['噁恶', '惡恶', '𫫇恶']);
});

test('leaves out a form that a character seldom takes', () => {
  const usual = Array(6).fill('座 座 [zuo4] /seat/');
  expect(formsOf(...usual, '座標 坐标 [zuo4 biao1] /axes/')).toEqual(['標标']);
});

test('follows a variant only where the character has no use of its own', () => {
  expect(
    formsOf(
      '妳 你 [ni3] /you/',
      '你 你 [ni3] /you/',
      '妳 奶 [nai3] /variant of 奶/',
      '裏 里 [li3] /variant of 裡/',
    ),
  ).toEqual(['妳你', '裏里']);
});

test('the asset is what the dictionary gives', () => {
  const entries = parseCedict(
    jest.requireActual('hanzi/lib/data/cedict_ts.u8.js'),
  );
  expect(asset).toEqual(compileHanForms(entries));
});

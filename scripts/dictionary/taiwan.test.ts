import { parseCedict } from './cedict';
import { describeCharacters } from './characters';
import { groupEntries } from './headwords';
import { readAsInTaiwan } from './taiwan';

const cedict = parseCedict(`
息 息 [xi1] /breath/Taiwan pr. [xi2]/
休息 休息 [xiu1 xi5] /to rest/
行 行 [xing2] /to walk/conduct (Taiwan pr. [xing4])/
說服 说服 [shuo1 fu2] /to persuade/Taiwan pr. [shui4 fu2]/
說服力 说服力 [shuo1 fu2 li4] /persuasiveness/
量 量 [liang2] /to measure/
量 量 [liang4] /amount/
商量 商量 [shang1 liang5] /to discuss/
`);
const characters = describeCharacters(cedict, new Map());
const entries = groupEntries(cedict, characters.simplifiedForms);
const mainland = new Map(
  cedict.map(({ simplified, pinyin }) => [simplified, { pinyin, choices: [] }]),
);
const taiwan = readAsInTaiwan(mainland, entries, characters);

test.each([
  ['a note on a character reaches its words', '休息', 'xiū xí'],
  ['a note on a word reaches longer ones', '说服力', 'shuì fú lì'],
  ['a note on one sense changes nothing', '行', 'xíng'],
  [
    'a light syllable with two possible tones stays light',
    '商量',
    'shāng liang',
  ],
])('%s', (_, word, reading) => {
  expect(taiwan.get(word).pinyin.join(' ')).toBe(reading);
});

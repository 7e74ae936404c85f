import * as fc from 'fast-check';

import { filterByQuery, markerFor, searchKeyOf } from './phraseSearch';

fc.configureGlobal({ seed: 14, numRuns: 3000 });

const FIELDS = ['sourceText', 'translation', 'romanization'];
const EMPTY = { sourceText: '', translation: '', romanization: null };

const isListed = (phrase, query, lang) =>
  filterByQuery([{ searchKey: searchKeyOf(phrase, lang) }], query, lang)
    .length === 1;

/** The fields of a phrase, with each mark in brackets. */
function drawn(phrase, query, lang) {
  const marks = markerFor(query, lang)(phrase);
  return FIELDS.map(field =>
    marks[field].reduceRight(
      (text, [start, end]) =>
        `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`,
      phrase[field] ?? '',
    ),
  );
}

const phraseOf = marked =>
  Object.fromEntries(
    FIELDS.map((field, at) => [field, marked[at].replace(/[[\]]/g, '')]),
  );

// prettier-ignore
test.each([
  ['zh-Hans', 'key', 'The [key]', '可以', '[kě y]ǐ'],
  ['zh-Hans', 'ni3hao3', 'Hello', '你好吗', '[nǐ hǎo] ma'],
  ['zh-Hans', 'naer', 'Where', '在哪儿', 'zài [nǎr]'],
  ['zh-Hans', 'nuer', 'Daughter', '女儿', '[nu:3 er]2'],
  ['zh-Hans', '你hao', 'Hello', '[你好]吗', 'nǐ [hǎo] ma'],
  ['zh-Hans', '你hao', 'Your book', '你的书', 'nǐ de shū'],
  ['zh-Hant', '火车', 'Station', '[火車]站', 'huǒ chē zhàn'],
  ['ja', 'toukyou', 'To Tokyo', '東京へ', '[Tōkyō] e'],
  ['ja', 'tokyo', 'To [Tokyo]', '東京へ', '[toukyo]u e'],
  ['ja', 'kono', 'This cow', 'この牛', '[kono] ushi'],
  ['ja', 'dou', 'Go on', 'どうぞ', 'hai,  [dō]zo'],
  ['ja', '1500', '[1,500] yen', '[１５００]円', '[1,500] en'],
  ['ja', 'ばす', 'Bus', 'この[ﾊﾞｽ]', ''],
  ['ja', 'ありg', 'Thanks', '[ありが]とう', ''],
  ['ko', '감샇', 'Thanks', '[감사합]니다', ''],
  ['ko', '물좀', 'Water', '[물 좀] 주세요', ''],
  ['ru', 'счет', 'Bill', 'Мо\u0301й [счёт]', ''],
  ['ar', 'فندق', 'Hotel', 'أين [الفُندق]؟', ''],
  ['hi', 'या', 'What', 'यह [क्या] है', ''],
  ['hi', 'द', 'Day', 'आज [दि]न', ''],
  ['th', 'น', 'Water', 'ขอ[น้ำ]', ''],
  ['th', 'แพง', 'Dear', 'ดีี[เเพง]มาก', ''],
  [null, 'bill please?', 'The [bill, please]!', 'La cuenta', ''],
  [null, 'desk wh', '[Wh]ere is the [desk]?', '', ''],
  [null, 'an', 'B[anan]a [an]d', 'M[añ]a', ''],
  [null, 'strasse', 'ﬁﬁ  \n[Straße]', 'Haupt\u00ad[stra\u00adsse]', ''],
  [null, 'cafe', '😀 [Cafe\u0301]s', '', ''],
  [null, '👩', 'A [👨\u200d👩\u200d👧] b', '[👩🏽]', ''],
  [null, '?', 'Yes[?]', '¿Sí[?]', ''],
  [null, ' ', 'A b', 'c d', ''],
])('%s: %j marks %j, %j, %j', (lang, query, ...marked) => {
  expect(drawn(phraseOf(marked), query, lang)).toEqual(marked);
});

const ALPHABETS = [
  "a e o u h n g r v l ō ǚ e\u0301 1 3 500 , . - ' : ß ﬁ \u00ad \n",
  'ا ب بَ نّ ل د ة ـ ﻻ ، \u200d ٣',
  'क कि क् ष र् ज़ हूँ ं \u200d ।',
  'น น้ำ ำ า เ แ ที่ ท่ี ่',
  'か が か\u3099 ｶﾞ ゛ つ っ 車 车 𠮷 k h 、',
  '가 감 값 과 ㄱ ㅏ \u1100 \u1161 \u11a8',
  '😀 ❤\ufe0f 👍 🏽 👨\u200d👩\u200d👧 🇯 🇵 1\ufe0f\u20e3 a',
];
const anyLang = fc.constantFrom(null, 'zh-Hans', 'ja');

/** Three fields and a query from one small alphabet, so that they often meet. */
const searches = fc.constantFrom(...ALPHABETS).chain(alphabet => {
  const unit = fc.constantFrom(' ', ...alphabet.split(' '));
  const text = fc.string({ unit, maxLength: 12, size: 'max' });
  return fc.record({
    phrase: fc.record({
      sourceText: text,
      translation: text,
      romanization: text,
    }),
    query: fc
      .string({ unit, minLength: 1, maxLength: 4 })
      .filter(q => q.trim() !== ''),
    lang: anyLang,
  });
});

test('a row is marked exactly when listed, in every field that lists it', () => {
  fc.assert(
    fc.property(searches, ({ phrase, query, lang }) => {
      const marks = markerFor(query, lang)(phrase);
      const marked = FIELDS.filter(field => marks[field].length > 0);
      const matching = FIELDS.filter(field =>
        isListed({ ...EMPTY, [field]: phrase[field] }, query, lang),
      );
      expect(marked.length > 0).toBe(isListed(phrase, query, lang));
      expect(marked).toEqual(expect.arrayContaining(matching));
    }),
  );
});

test('marks are in order, and cut nothing that is drawn as one', () => {
  const segmenter = new Intl.Segmenter();
  const JOINED_ARABIC = /[بنلـ][\p{M}\u200d]*\|[ابنلدةـ]/u;
  fc.assert(
    fc.property(searches, ({ phrase, query, lang }) => {
      const marks = markerFor(query, lang)(phrase);
      for (const field of FIELDS) {
        const text = phrase[field];
        const edges = marks[field].flat();
        const allowed = [...segmenter.segment(text)]
          .map(({ index }) => index)
          .concat(text.length)
          .filter(
            at => !JOINED_ARABIC.test(`${text.slice(0, at)}|${text.slice(at)}`),
          );
        expect(edges).toEqual(allowed.filter(at => edges.includes(at)));
      }
    }),
  );
});

test('a mark covers the matched word, however the text before it folds', () => {
  const filler = fc.string({
    unit: fc.constantFrom(...ALPHABETS.join(' ').split(' '), ' ', '\r\n', 'ﷺ'),
  });
  const word = fc.constantFrom(
    ['Ｚü\u00adrich', 'zurich'],
    ['Wi-Fi', 'wifi'],
    ['счёт', 'СЧЕТ'],
    ['臺 灣', '台湾'],
    ['주세요', '주 세요'],
    ['ﾊﾟﾝ', 'ぱん'],
  );
  fc.assert(
    fc.property(
      filler,
      word,
      filler,
      fc.constantFrom(...FIELDS),
      anyLang,
      (before, [saved, query], after, field, lang) => {
        const phrase = { ...EMPTY, [field]: `${before} ${saved} ${after}` };
        const start = before.length + 1;
        expect(markerFor(query, lang)(phrase)[field]).toEqual([
          [start, start + saved.length],
        ]);
      },
    ),
  );
});

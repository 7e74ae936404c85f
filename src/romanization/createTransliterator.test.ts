import * as fc from 'fast-check';

import { LANG_CODES } from '@/phrasebook/languages';
import { createTransliteratorStandIn } from '@/test/standIns/transliterator';

import { createTransliterator } from './createTransliterator';

describe('through ICU', () => {
  const { transliterate } = createTransliteratorStandIn();

  test.each([
    ['ru', 'Спасибо', 'Spasibo'],
    ['ru', 'Хорошо', 'Khorosho'],
    ['ru', 'Я не понимаю', 'Ya ne ponimayu'],
    ['ru', 'Отсюда', 'Otsyuda'],
    ['ru', 'ВЫХОД', 'VYKHOD'],
    ['ru', 'Wi-Fi есть?', 'Wi-Fi yestʹ?'],
    ['uk', 'Дякую', 'Dyakuyu'],
    ['uk', 'Де готель?', 'De hotelʹ?'],
    ['ja', 'ありがとう', 'arigatou'],
    ['ja', 'こんにちは', 'konnichiwa'],
    ['ja', 'これをください。', 'kore o kudasai.'],
    ['ja', 'トイレはどこですか？', 'toire wa dokodesuka?'],
    ['ja', 'Wi-Fiはありますか', 'Wi-Fi wa arimasuka'],
    ['ja', 'はい、はは', 'hai, haha'],
    ['ja', 'あっ！', 'a!'],
    ['ja', 'ジョン・スミス', 'jon sumisu'],
    ['ja', 'ディズニー', 'dizunī'],
    ['ja', 'ウィ', 'wi'],
    ['ja', 'ヴァ', 'va'],
    ['ja', 'こんにゃく', 'konnyaku'],
    ['ja', 'ねぇ', 'nee'],
    ['ja', 'つづく', 'tsuzuku'],
    ['ja', '「はい」', '“hai”'],
    ['ko', '감사합니다', 'gamsahamnida'],
    ['ko', '한국말', 'hangungmal'],
    ['ko', '강남', 'gangnam'],
    ['hi', 'धन्यवाद', 'dhanyavād'],
    ['hi', 'मदद', 'madad'],
    ['hi', 'दोस्त', 'dōst'],
    ['hi', 'न', 'na'],
    ['hi', 'मित्र', 'mitra'],
    ['hi', 'भारतीय', 'bhāratīya'],
    ['hi', 'यह कितने का है?', 'yah kitanē kā hai?'],
    ['hi', 'pizza चाहिए', 'pizza chāhiē'],
    ['ar', 'شكرا', 'sẖkrạ'],
    ['th', 'ขอบคุณ', 'k̄hxbkhuṇ'],
  ])('%s: %s reads %s', async (lang, text, reading) => {
    expect(await transliterate(text, lang)).toBe(reading);
  });

  test.each([
    ['kanji', 'ja', '出口'],
    ['kanji among kana', 'ja', '駅はどこですか？'],
    ['a letter the transform leaves', 'ru', 'Дякую, ні'],
    ['text that is already Latin', 'ru', 'Taxi 24'],
    ['Chinese', 'zh-Hans', '银行'],
    ['a part the device cannot convert', 'ru', 'Wi-Fi нет'],
  ])('gives no reading for %s', async (_, lang, text) => {
    expect(await transliterate(text, lang)).toBe('');
  });

  test('gives no reading when the device fails', async () => {
    const failing = createTransliterator({
      transliterate: () => Promise.reject(new Error('Invalid ID')),
    });
    expect(await failing.transliterate('Спасибо', 'ru')).toBe('');
  });
});

// These tokens are model-written from descriptions of the tokenizer, not recorded.
describe('through the Japanese tokenizer of iOS', () => {
  function read(text, readings) {
    let end = 0;
    const tokens = Object.entries(readings).map(([word, reading]) => {
      const start = text.indexOf(word, end);
      end = start + word.length;
      return { start, end, reading };
    });
    const device = { tokenizeJapanese: async () => tokens };
    return createTransliterator(device).transliterate(text, 'ja');
  }

  test.each([
    ['出口', 'deguchi', { 出口: 'deguchi' }],
    [
      '駅はどこですか？',
      'eki wa doko desu ka?',
      { 駅: 'eki', は: 'ha', どこ: 'doko', です: 'desu', か: 'ka', '？': '' },
    ],
    [
      '駅へ行って。',
      'eki e itte.',
      { 駅: 'eki', へ: 'he', 行っ: 'i~tsu', て: 'te' },
    ],
    ['では、水を', 'dewa, mizu o', { では: 'deha', 水: 'mizu', を: 'wo' }],
    ['はは', 'haha', { はは: 'haha' }],
    ['😀Adjust 2枚', '😀Adjust 2 mai', { Adjust: 'adjust', 枚: 'mai' }],
    ['駅\n出口', 'eki\ndeguchi', { 駅: 'eki', 出口: 'deguchi' }],
  ])('%s reads %s', async (text, reading, tokens) => {
    expect(await read(text, tokens)).toBe(reading);
  });

  test('gives no reading when a word has none, or a Mandarin one', async () => {
    expect(await read('駅𠮷', { 駅: 'eki', '𠮷': '' })).toBe('');
    expect(await read('出口', { 出口: 'chū kǒu' })).toBe('');
  });
});

test('whatever the device answers, no other script reaches a reading', async () => {
  const mixed = fc.string({
    unit: fc.constantFrom(...'aY ~\nяは駅ーカ감धشข😀？'),
  });
  await fc.assert(
    fc.asyncProperty(
      mixed,
      mixed,
      fc.constantFrom(...LANG_CODES),
      async (text, answer, lang) => {
        const device = { transliterate: async () => answer };
        const reading = await createTransliterator(device).transliterate(
          text,
          lang,
        );
        expect(reading).toMatch(/^[aY ~\n😀？?]*$/u);
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});

import { createTransliterator } from '../createTransliterator';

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
    ['ヴィーガン', 'vīgan', { ヴィーガン: 'vu~īgan' }],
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

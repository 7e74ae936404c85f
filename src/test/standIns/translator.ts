const CANNED = {
  'Where is the station?': '¿Dónde está la estación?',
  'Where is the hotel?': '¿Dónde está el hotel?',
  'Where is': 'Dónde está',
  Hello: '你好',
};

/**
 * `pairs` maps "en>es" to its availability; other pairs are unsupported.
 * Set `mode` to 'hang' or 'throw' to make `translate` misbehave.
 */
export function createTranslatorStandIn(pairs = {}, answers = CANNED) {
  const standIn = {
    pairs: { ...pairs },
    mode: 'answer',
    asked: [],
    downloads: 0,
    availability: async (from, to) =>
      standIn.pairs[`${from}>${to}`] ?? 'unsupported',
    async translate(text) {
      standIn.asked.push(text);
      if (standIn.mode === 'hang') return new Promise(() => {});
      if (standIn.mode === 'throw') throw new Error('Refused');
      return answers[text] ?? '';
    },
    async downloadPack() {
      standIn.downloads++;
      return 'opened';
    },
  };
  return standIn;
}

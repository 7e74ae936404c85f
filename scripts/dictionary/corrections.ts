export const CHARACTER_READINGS: Record<string, string> = {
  地: 'dì',
  得: 'de',
  长: 'cháng',
  長: 'cháng',
  著: 'zhe',
  乾: 'gān',
  干: 'gàn',
  教: 'jiāo',
  儿: 'ér',
  兒: 'ér',
  谁: 'shéi',
  誰: 'shéi',
};
export const KEPT_TRADITIONAL = '著乾幹';
export const WORD_READINGS: Record<string, string> = {};
export const NOT_WORDS = '到了 中的 美的 都会 得了'.split(' ');

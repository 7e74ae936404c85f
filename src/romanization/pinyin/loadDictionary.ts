import type { PackedDictionary } from './packedDictionary';

/** Not `import()`: the browser build is one bundle that has to work offline. */
export function loadDictionary(): PackedDictionary {
  return require('../../../assets/pinyin/dictionary.json');
}

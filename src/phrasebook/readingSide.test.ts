import { readingSideOf } from './readingSide';

test.each([
  ['en', 'ja', { field: 'translation', lang: 'ja', isPinyin: false }],
  ['ru', 'zh-Hans', { field: 'translation', lang: 'zh-Hans', isPinyin: true }],
  ['th', 'fr', { field: 'sourceText', lang: 'th', isPinyin: false }],
  ['vi', 'tr', null],
])('%s to %s reads %j', (firstLang, secondLang, side) => {
  expect(readingSideOf({ firstLang, secondLang })).toEqual(side);
});

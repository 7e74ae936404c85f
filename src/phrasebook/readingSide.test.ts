import { readingSideOf } from './readingSide';

test.each([
  ['en', 'ja', { field: 'translation', lang: 'ja' }],
  ['ru', 'zh-Hans', { field: 'translation', lang: 'zh-Hans' }],
  ['th', 'fr', { field: 'sourceText', lang: 'th' }],
  ['vi', 'tr', null],
])('%s to %s reads %j', (firstLang, secondLang, side) => {
  expect(readingSideOf({ firstLang, secondLang })).toEqual(side);
});

import { EN_ES, phrase } from '@/test/book';

import { openDraft } from './draft';
import { nextDraft } from './nextDraft';
import { isStale } from './staleness';

test.each([
  ['Turn left', 'turn  left.', false],
  ['İyi günler', 'iyi günler!', false],
  ['你好吗?', '你 好吗？', false],
  ['ＡＴＭ', 'atm', false],
  ['I eat meat', 'I do not eat meat', true],
  ['Take 1.5 pills', 'Take 15 pills', true],
  ['Add 10', 'Add 10%', true],
  ['ma', 'má', true],
])('from %j to %j, a translation is stale: %p', (before, text, expected) => {
  const opened = openDraft(EN_ES, phrase(before));
  const draft = nextDraft(opened, { type: 'typed', field: 'sourceText', text });
  expect(isStale(draft, 'translation')).toBe(expected);
});

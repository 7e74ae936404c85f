import { Dictionary } from '../Dictionary';
import { layOut } from '../layOut';
import { loadDictionary } from '../loadDictionary';
import { createContextReader } from '../readInContext';
import { segment } from '../segment';
import { CLASS } from '../wordClasses';
import { GRAMMAR } from './grammar';

const dictionary = new Dictionary(loadDictionary(), 'zh-Hans');

function syllablesOf(text, rules) {
  const words = createContextReader(rules)(segment(text, dictionary));
  return layOut(words).split(/\P{L}+/u);
}

test.each(GRAMMAR)('$example needs its rule for $role', rule => {
  const [text, syllable] = rule.example.split(' ');
  const others = GRAMMAR.filter(other => other !== rule);

  expect(syllablesOf(text, GRAMMAR)).toContain(syllable);
  expect(syllablesOf(text, others)).not.toContain(syllable);
});

// A misspelt name would never match, and nothing else would say so.
test('patterns name only classes that exist', () => {
  const patterns = GRAMMAR.flatMap(rule => [rule.precededBy, rule.followedBy]);
  const names = patterns.join(' ').match(/[a-z]+/gi);
  expect(Object.keys(CLASS)).toEqual(expect.arrayContaining(names));
});

test('the rules and the dictionary know the same roles', () => {
  const roles = loadDictionary()
    .words.join(' ')
    .match(/(?<=;as[\w/]*\/)\w+/g);
  expect(new Set(roles)).toEqual(new Set(GRAMMAR.map(rule => rule.role)));
});

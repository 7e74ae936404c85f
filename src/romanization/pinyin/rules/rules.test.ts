import { CONTENT_WORD_RULES } from './contentWords';
import { GRAMMAR_WORD_RULES } from './grammarWords';

// Patterns compile at their first use, so a broken one would hide until then.
test.each([
  ...Object.entries(GRAMMAR_WORD_RULES),
  ...Object.entries(CONTENT_WORD_RULES),
])('the rules for %s are well formed', (character, rules) => {
  for (const rule of rules) {
    expect(() => new RegExp(`(?<=${rule.after})${rule.before}`)).not.toThrow();
    for (const word of (rule.in ?? character).split(' '))
      expect(word).toContain(character);
  }
});

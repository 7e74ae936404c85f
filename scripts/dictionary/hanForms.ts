import type { HanForms } from '@/search/hanForms';

import type { DictEntry } from './cedict';

/** One character of one headword. */
interface Use {
  traditional: string;
  simplified: string;
  /** Whether the headword only says that it can stand for another character. */
  isVariant: boolean;
}

/**
 * How often a character must be simplified one way for the two to be alike.
 * 覆 is 复 in a fifth of its words (回覆); 座 is 坐 in a twentieth.
 */
const LEAST_SHARE = 1 / 6;

const usesIn = (entry: DictEntry): Use[] => {
  const simplified = [...entry.simplified];
  const isVariant =
    simplified.length === 1 &&
    entry.senses.every(sense => sense.includes('variant of'));
  return [...entry.traditional].map((traditional, index) => ({
    traditional,
    simplified: simplified[index] ?? traditional,
    isVariant,
  }));
};

/** 妳 is 你. That it is also a variant of 奶 must not make those two alike. */
function usualForms(uses: Use[]): string[] {
  const ownUses = uses.filter(use => !use.isVariant);
  const counted = ownUses.length > 0 ? ownUses : uses;
  return [...Map.groupBy(counted, use => use.simplified)]
    .filter(([, some]) => some.length >= counted.length * LEAST_SHARE)
    .map(([form]) => form);
}

/** Each character with all that are alike, also through a third: 髮, 发, 發. */
function groupForms(uses: Use[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const [traditional, own] of Map.groupBy(uses, use => use.traditional)) {
    const forms = [traditional, ...usualForms(own)];
    const group = [...new Set(forms.flatMap(form => groups.get(form) ?? form))];
    group.forEach(form => groups.set(form, group));
  }
  return groups;
}

/** Files each group of forms under its commonest simplified character. */
export function compileHanForms(entries: DictEntry[]): HanForms {
  const uses = entries.flatMap(usesIn);
  const bySimplified = Map.groupBy(uses, use => use.simplified);
  const countOf = (form: string) => bySimplified.get(form)?.length ?? 0;
  const pairs = [...groupForms(uses)]
    .map(([written, group]) => ({
      written,
      searched: group.reduce((a, b) => (countOf(b) > countOf(a) ? b : a)),
    }))
    .filter(({ written, searched }) => written !== searched);
  return {
    written: pairs.map(pair => pair.written).join(''),
    searched: pairs.map(pair => pair.searched).join(''),
  };
}

import type { Finder, Range } from './finders';
import { BREAK } from './pattern';
import type { FieldKey } from './searchKey';
import { covers, neededFor } from './signature';

/** All the ways for one query to match one kind of field. */
export interface FieldSearch {
  test(field: FieldKey): boolean;
  /** The matches of the first finder that has any, as places in the fold. */
  find(field: FieldKey): Range[];
}

export function fieldSearch(finders: Finder[]): FieldSearch {
  const needed = neededFor(finders.map(({ certain }) => certain.split(BREAK)));

  function firstToMatch({ plain, respelled }: FieldKey): Finder | undefined {
    return finders.find(
      finder =>
        finder.test(plain) || (respelled !== plain && finder.test(respelled)),
    );
  }

  return {
    test: field => covers(field, needed) && firstToMatch(field) !== undefined,
    find(field) {
      const finder = firstToMatch(field);
      if (finder === undefined) return [];
      return [...finder.find(field.plain), ...finder.find(field.respelled)];
    },
  };
}

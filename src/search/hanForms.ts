/** The shape of assets/search/hanForms.json. Two strings load fastest. */
export interface HanForms {
  /** Traditional characters, and the few simplified ones that share one. */
  written: string;
  /** The form that the character at the same place is searched as. */
  searched: string;
}

let searchedForms: Map<string, string | undefined> | undefined;

function loadForms() {
  const forms: HanForms = require('../../assets/search/hanForms.json');
  const searched = [...forms.searched];
  const map = new Map<string, string | undefined>();
  [...forms.written].forEach((form, index) => map.set(form, searched[index]));
  return map;
}

/** One form for a Han character, however it is written: 車 and 车 give 车. */
export function foldHan(character: string): string {
  searchedForms ??= loadForms();
  return searchedForms.get(character) ?? character;
}

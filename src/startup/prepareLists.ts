/** Phones need nothing. See the browser's twin. */
export function prepareLists() {}

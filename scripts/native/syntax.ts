import type { SgNode } from '@ast-grep/napi';

import { KOTLIN, PATCHED_KOTLIN, SWIFT } from './sources';

// tree-sitter recovers from a missing token by inventing one with no text.
function faultsIn(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(faultsIn);
}

export function checkSyntax(): string[] {
  return [...SWIFT, ...KOTLIN, ...PATCHED_KOTLIN].flatMap(({ file, root }) =>
    faultsIn(root).map(
      fault => `${file}:${fault.range().start.line + 1}: syntax error`,
    ),
  );
}

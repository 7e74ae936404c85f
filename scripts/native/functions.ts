import type { SgNode } from '@ast-grep/napi';

import { differences } from './differences';
import { findAll, KOTLIN, SWIFT, TYPESCRIPT, type Source } from './sources';

const signature = (name: string | undefined, arity: number) =>
  `function ${name}/${arity}`;

const firstString = (node: SgNode) => /["'](\w+)["']/.exec(node.text())?.[1];

const ofKind = (node: SgNode | null | undefined, kind: string) =>
  node?.find({ rule: { kind } });

const countChildren = (node: SgNode | null | undefined, kind: string) =>
  node?.children().filter(child => child.kind() === kind).length ?? 0;

function moduleNames(sources: Source[], callee: string) {
  return findAll(sources, {
    rule: { kind: 'call_expression', regex: `^${callee}\\b` },
  }).map(call => `module name ${firstString(call)}`);
}

function declaredIn(...interfaces: string[]) {
  return findAll(TYPESCRIPT, {
    rule: {
      kind: 'method_signature',
      inside: {
        kind: 'interface_declaration',
        stopBy: 'end',
        has: { field: 'name', regex: `^(${interfaces.join('|')})$` },
      },
    },
  }).map(method =>
    signature(
      method.field('name')?.text(),
      countChildren(method.field('parameters'), 'required_parameter'),
    ),
  );
}

/** The kinds of node that a grammar gives `AsyncFunction("name") { … }`. */
interface Grammar {
  definition: string;
  parameters: string;
  parameter: string;
}

function definedIn(sources: Source[], grammar: Grammar) {
  return findAll(sources, {
    rule: { kind: grammar.definition, regex: '^AsyncFunction\\(' },
  }).map(definition => {
    // The parameters of closures inside the body are not the function's.
    const head = ofKind(definition, 'lambda_literal')
      ?.children()
      .find(child => child.isNamed() && child.kind() !== 'statements');
    return signature(
      firstString(definition),
      countChildren(ofKind(head, grammar.parameters), grammar.parameter),
    );
  });
}

export function checkFunctions(): string[] {
  const name = moduleNames(TYPESCRIPT, 'requireOptionalNativeModule');
  const swift = definedIn(SWIFT, {
    definition: 'call_expression',
    parameters: 'lambda_function_type_parameters',
    parameter: 'lambda_parameter',
  });
  const kotlin = definedIn(KOTLIN, {
    definition: 'infix_expression',
    parameters: 'lambda_parameters',
    parameter: 'variable_declaration',
  });
  return [
    ...differences(
      'Swift',
      [...moduleNames(SWIFT, 'Name'), ...swift],
      [...name, ...declaredIn('SharedFunctions', 'IosFunctions')],
    ),
    ...differences(
      'Kotlin',
      [...moduleNames(KOTLIN, 'Name'), ...kotlin],
      [...name, ...declaredIn('SharedFunctions', 'AndroidFunctions')],
    ),
  ];
}

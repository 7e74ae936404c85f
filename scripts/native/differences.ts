/** Names what `subject` lacks of `expected`, and what it has beyond that. */
export function differences(
  subject: string,
  actual: string[],
  expected: string[],
): string[] {
  return [
    ...expected
      .filter(item => !actual.includes(item))
      .map(item => `${subject} lacks ${item}`),
    ...actual
      .filter(item => !expected.includes(item))
      .map(item => `${subject} has an unexpected ${item}`),
  ];
}

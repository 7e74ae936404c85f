import { spawnSync } from 'node:child_process';

const reading = (argument, input) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/reading.ts', argument],
    { input, encoding: 'utf8' },
  );

test.each([
  ['ko', '\ufeff종로\r\n\r\nTaxi\n신라', 'jongno\n\n\nsilla\n'],
  ['zh-Hans', '银行\nTaxi\n', 'yín háng\n\n'],
  ['th', 'ขอบคุณ\n', '\n'],
])('%s: prints one line for each, empty for none', (lang, input, output) => {
  expect(reading(lang, input).stdout).toBe(output);
});

test('names the non-Latin languages when given another', () => {
  const { status, stderr } = reading('fr', '');
  expect(status).toBe(2);
  expect(stderr).toContain('ar|zh-Hans|zh-Hant|hi|ja|ko|ru|th|uk');
});

import { spawnSync } from 'node:child_process';

const pinyin = (argument, input) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/pinyin.ts', argument],
    { input, encoding: 'utf8' },
  );

test('prints one line for each, whatever the file was saved with', () => {
  expect(pinyin('zh-Hans', '\ufeff你好\r\n\r\n银行').stdout).toBe(
    'nǐ hǎo\n\nyín háng\n',
  );
});

test('names the two scripts when given another', () => {
  const { status, stderr } = pinyin('ja', '');
  expect(status).not.toBe(0);
  expect(stderr).toMatch(/zh-Hans.*zh-Hant/);
});

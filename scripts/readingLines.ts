import { createInterface } from 'node:readline';

import { LANG_CODES, type LangCode } from '@/phrasebook/languages';

interface LineReader<Lang extends LangCode> {
  command: string;
  description: string;
  accepts(lang: LangCode): lang is Lang;
  read(line: string, lang: Lang): string | Promise<string>;
}

/** Runs a command that takes a language, and prints one line for each it is given. */
export async function readLines<Lang extends LangCode>({
  command,
  description,
  accepts,
  read,
}: LineReader<Lang>): Promise<void> {
  const languages = LANG_CODES.filter(accepts);
  const [code, ...extra] = process.argv.slice(2);
  const lang = languages.find(known => known === code);
  if (lang === undefined || extra.length > 0) {
    console.error(
      `Usage: npm run -s ${command} -- ${languages.join('|')}\n${description}`,
    );
    process.exitCode = 2;
    return;
  }

  // A reader such as `head` may close the pipe early, which is no failure.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
    process.exit();
  });
  const lines = createInterface({ input: process.stdin, crlfDelay: Infinity });
  for await (const line of lines) {
    process.stdout.write(`${await read(line.replace(/^\uFEFF/, ''), lang)}\n`);
  }
}

import { isChinese } from '@/phrasebook/languages';
import { toPinyin } from '@/romanization/pinyin/toPinyin';

import { readLines } from './readingLines';

void readLines({
  command: 'pinyin',
  description: 'Prints the Pinyin of each line of standard input.',
  accepts: isChinese,
  read: toPinyin,
});

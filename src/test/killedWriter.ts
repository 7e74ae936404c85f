// Run as a child process: writes to the file until it is killed at a given point.
import { writeSync } from 'node:fs';

import { loadBook } from './book';
import { KILL_SCRIPT, watchPoints } from './killScript';

const say = word => writeSync(process.stdout.fd, `${word}\n`);

async function writeUntilKilled(path, fatalPoint) {
  const book = await loadBook({ path });
  let point = 0;
  watchPoints(book, sql => {
    if (point++ !== fatalPoint) return;
    // No JavaScript runs inside a commit, so there the parent has to strike.
    if (sql === 'COMMIT') say('strike');
    else process.kill(process.pid, 'SIGKILL');
  });
  for (const write of KILL_SCRIPT) {
    await write(book);
    say('confirmed');
  }
  // Stays alive for a strike that comes late.
  process.stdin.resume();
}

void writeUntilKilled(process.argv[2], Number(process.argv[3]));

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, existsSync } from 'node:fs';

import * as fc from 'fast-check';

import { labelled, loadBook, phrase } from '@/test/book';
import { expectSound, scratchPaths } from '@/test/databaseFile';
import { KILL_SCRIPT, watchPoints } from '@/test/killScript';

const KILLS = 100;
const AT_ONCE = 4;
const WRITER = require.resolve('../test/killedWriter');
const newPath = scratchPaths();

const contents = book =>
  book.rows().map(row => [row.source_text, row.translation, row.sort_index]);

/** Resolves to how many writes the child confirmed before it died. */
async function runUntilKilled(path, point) {
  const child = spawn(
    process.execPath,
    ['--no-warnings', '--import', 'tsx', WRITER, path, String(point)],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  let output = '';
  child.stdout.on('data', chunk => {
    output += chunk;
    if (output.includes('strike')) child.kill('SIGKILL');
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return output.split('confirmed').length - 1;
}

test('a process killed at 100 points keeps each confirmed write and no half write', async () => {
  const start = newPath();
  await (
    await loadBook({ path: start, labels: labelled(120) })
  ).storage.close();

  const unharmed = await loadBook({ labels: labelled(120) });
  const points = [];
  watchPoints(unharmed, () => points.push(points.length));
  const states = [contents(unharmed)];
  for (const write of KILL_SCRIPT) {
    await write(unharmed);
    states.push(contents(unharmed));
  }

  const [fatalPoints] = fc.sample(
    fc.shuffledSubarray(points, { minLength: KILLS, maxLength: KILLS }),
    { seed: 1, numRuns: 1 },
  );
  let journalsLeft = 0;
  async function killInTurn() {
    while (fatalPoints.length > 0) {
      const path = newPath();
      copyFileSync(start, path);
      const confirmed = await runUntilKilled(path, fatalPoints.pop());
      if (existsSync(`${path}-journal`)) journalsLeft++;

      const book = await loadBook({ path });
      // The write under way may have been committed, though never confirmed.
      expect(states.slice(confirmed, confirmed + 2)).toContainEqual(
        contents(book),
      );
      expectSound(book.file);
      await book.store.add(phrase('next'));
      expect(book.stored().at(-1)).toBe('next');
      await book.storage.close();
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, killInTurn));
  expect(journalsLeft).toBeGreaterThan(KILLS / 4);
}, 240_000);

import type { Page } from '@playwright/test';

// expo-sqlite keeps each browser database in a pooled file, after this header.
const POOL = { folder: 'expo-sqlite', name: 'phrasebook.db', header: 4096 };

/** Leaves the app, then reads its database file or first replaces it (base64). */
async function accessFile(page: Page, replacement: string | null) {
  await page.goto('/metadata.json');
  return page.evaluate(
    async ({ folder, name, header, replacement }) => {
      const root = await navigator.storage.getDirectory();
      for await (const handle of (
        await root.getDirectoryHandle(folder)
      ).values()) {
        if (handle.kind !== 'file') continue;
        const path = await (await handle.getFile()).slice(0, 512).text();
        if (!path.includes(`${name}\0`)) continue;

        if (replacement !== null) {
          const data = Uint8Array.fromBase64(replacement);
          const stream = await handle.createWritable({
            keepExistingData: true,
          });
          await stream.truncate(header);
          await stream.write({ type: 'write', position: header, data });
          await stream.close();
          return '';
        }
        return (
          await (await handle.getFile()).slice(header).bytes()
        ).toBase64();
      }
      throw new Error('The app has not made its database yet');
    },
    { ...POOL, replacement },
  );
}

export async function readStoredFile(page: Page): Promise<Buffer> {
  return Buffer.from(await accessFile(page, null), 'base64');
}

/** Launches the app once, so that it makes a file, and replaces that file. */
export async function replaceStoredFile(page: Page, file: Uint8Array) {
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
  await accessFile(page, Buffer.from(file).toString('base64'));
}

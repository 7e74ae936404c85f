import type { StorageDevice } from '@/db/Connection';
import { openStorage, type Storage } from '@/db/openStorage';

export async function openOrThrow(device: StorageDevice): Promise<Storage> {
  const storage = await openStorage(device);
  if (typeof storage === 'string') throw new Error(`Can't open: ${storage}`);
  return storage;
}

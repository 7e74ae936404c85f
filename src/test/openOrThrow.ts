import {
  openStorage,
  type Storage,
  type StorageDevice,
} from '@/db/openStorage';

export async function openOrThrow(device: StorageDevice): Promise<Storage> {
  const storage = await openStorage(device);
  if (typeof storage === 'string') throw new Error(`Can't open: ${storage}`);
  return storage;
}

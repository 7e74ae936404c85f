import { Directory, File } from 'expo-file-system';

import type { FilePicker } from './FilePicker';

// The error's code is minified in release builds, but its message is not.
function nullIfCancelled(error: Error) {
  if (error.message.includes('cancelled')) return null;
  throw error;
}

export const systemFilePicker: FilePicker = {
  // Of any type: providers call JSON text or binary, and a filter would grey it out.
  pickFile: async () => (await File.pickFileAsync()).result,

  async pickFolder() {
    const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
    return (
      folder && {
        async write(name, bytes) {
          const file = folder.createFile(name, 'application/json');
          await file.write(bytes).catch((error: Error) => {
            // Half a backup would pass for a whole one until it is needed.
            file.delete();
            throw error;
          });
        },
      }
    );
  },
};

import type { FilePicker, PickedFolder } from './FilePicker';

// Long enough for the browser to start the download.
const LINK_LIFE_MS = 60_000;

const DOWNLOADS: PickedFolder = {
  async write(name, bytes) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob([bytes], { type: 'application/json' }),
    );
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  },
};

export const systemFilePicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
      input.click();
    }),
  pickFolder: async () => DOWNLOADS,
};

/** Holds one file: the last one saved, or the one to pick. Without one, picking is cancelled. */
export function createFilePickerStandIn() {
  const standIn = {
    file: null,
    name: null,
    pickFile: async () =>
      standIn.file && {
        size: standIn.file.length,
        bytes: async () => standIn.file,
      },
    pickFolder: async () => ({
      write: async (name, file) => Object.assign(standIn, { name, file }),
    }),
  };
  return standIn;
}

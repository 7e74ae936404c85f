import { Directory } from 'expo-file-system';

import { saveBackup } from './backups';
import { systemFilePicker } from './systemFilePicker';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
}));

const save = () => saveBackup(systemFilePicker, async () => []);

test.each([
  ['File picking was cancelled by the user', null],
  ['The file picker was cancelled by the user', null],
  ['No activity', { fault: 'unwritableFile' }],
])(
  'a folder picker that rejects with "%s" gives %j',
  async (message, outcome) => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error(message));
    expect(await save()).toEqual(outcome);
  },
);

test('a write that fails leaves no half backup', async () => {
  const file = {
    write: () => Promise.reject(new Error('No space')),
    delete: jest.fn(),
  };
  Directory.pickDirectoryAsync.mockResolvedValue({ createFile: () => file });
  expect(await save()).toEqual({ fault: 'unwritableFile' });
  expect(file.delete).toHaveBeenCalled();
});

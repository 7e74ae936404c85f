import { loadDictionary } from './loadDictionary';
import { toPinyin } from './toPinyin';

jest.mock('./loadDictionary');

test('loads once, at the first Han text, and tries again after a failure', () => {
  loadDictionary
    .mockImplementation(jest.requireActual('./loadDictionary').loadDictionary)
    .mockImplementationOnce(() => {
      throw new Error('unreadable');
    });

  expect(toPinyin('Hello', 'zh-Hans')).toBe('Hello');
  expect(loadDictionary).not.toHaveBeenCalled();
  expect(() => toPinyin('好', 'zh-Hans')).toThrow('unreadable');
  expect(toPinyin('好', 'zh-Hans')).toBe('hǎo');
  expect(toPinyin('嗎', 'zh-Hans')).toBe('ma');
  expect(loadDictionary).toHaveBeenCalledTimes(2);
});

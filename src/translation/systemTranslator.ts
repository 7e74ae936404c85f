import { systemLanguage } from '../../modules/system-language';
import type { Translator } from './Translator';

const withoutNativeModule: Translator = {
  availability: async () => 'unsupported',
  translate: () => Promise.reject(new Error('This build cannot translate')),
  downloadPack: async () => 'noScreen',
};

export const systemTranslator: Translator =
  systemLanguage ?? withoutNativeModule;

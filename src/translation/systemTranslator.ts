import type { Translator } from './Translator';
import { systemLanguage } from '../../modules/system-language';

const withoutNativeModule: Translator = {
  availability: async () => 'unsupported',
  translate: () => Promise.reject(new Error('This build cannot translate')),
  downloadPack: async () => 'noScreen',
};

export const systemTranslator: Translator =
  systemLanguage ?? withoutNativeModule;

import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { systemSpeechEngine } from './systemSpeechEngine';
import { systemLanguage } from '../../modules/system-language';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('../../modules/system-language', () => ({ systemLanguage: {} }));

const runOn = os => jest.replaceProperty(Platform, 'OS', os);

async function listed(voices) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    voices.map(voice => ({ language: 'ja-JP', quality: 'Default', ...voice })),
  );
  return systemSpeechEngine.voices();
}

function speak(rate = 0.5) {
  const ended = systemSpeechEngine.speak({
    text: 'はい',
    voice: { id: 'kyoko', tag: 'ja-JP' },
    rate,
    onStart() {},
  });
  return { ended, options: Speech.speak.mock.lastCall[1] };
}

afterEach(() => {
  jest.restoreAllMocks();
  delete systemLanguage.localVoiceIds;
});

describe('voices', () => {
  test('Android keeps those that the native module calls local', async () => {
    runOn('android');
    systemLanguage.localVoiceIds = async () => ['jab-local'];
    expect(
      await listed([
        { identifier: 'jab-network' },
        { identifier: 'jac-local' },
        { identifier: 'jab-local' },
      ]),
    ).toEqual([{ id: 'jab-local', tag: 'ja-JP', quality: 'standard' }]);
  });

  test('Android trusts none when it cannot tell them apart', async () => {
    runOn('android');
    expect(await listed([{ identifier: 'jab-local' }])).toEqual([]);
  });

  test('a browser keeps those that work offline', async () => {
    runOn('web');
    expect(
      await listed([
        { identifier: 'online', localService: false },
        { identifier: 'offline', localService: true },
      ]),
    ).toMatchObject([{ id: 'offline' }]);
  });

  test.each([
    ['com.apple.voice.compact.ja-JP.Kyoko', 'Default', 'standard'],
    ['com.apple.voice.enhanced.ja-JP.Kyoko', 'Enhanced', 'enhanced'],
    ['com.apple.voice.premium.en-US.Zoe', 'Default', 'enhanced'],
    ['com.apple.eloquence.ja-JP.Eddy', 'Default', 'novelty'],
    ['com.apple.speech.synthesis.voice.Bells', 'Default', 'novelty'],
  ])('iOS: %s (%s) is %s', async (identifier, quality, expected) => {
    runOn('ios');
    expect(await listed([{ identifier, quality }])).toMatchObject([
      { quality: expected },
    ]);
  });
});

describe('speaking', () => {
  test.each([
    [0.3, 0.6],
    [0.5, 1],
    [0.7, 1.4],
  ])('a stored rate of %d is sent as %d', (stored, sent) => {
    expect(speak(stored).options.rate).toBeCloseTo(sent);
  });

  test.each([
    ['ios', 'ja-JP'],
    ['web', 'ja-JP'],
    ['android', 'ja'],
  ])('%s is given the voice and the language %s', (os, language) => {
    runOn(os);
    expect(speak().options).toMatchObject({ voice: 'kyoko', language });
  });

  test('asks to be heard on a silenced iPhone', () => {
    expect(speak().options.useApplicationAudioSession).toBe(false);
  });

  test.each([
    ['onDone', 'finished'],
    ['onStopped', 'stopped'],
  ])('%s ends it as %s', async (callback, outcome) => {
    const { ended, options } = speak();
    options[callback]();
    expect(await ended).toBe(outcome);
  });

  test('an error rejects', async () => {
    const { ended, options } = speak();
    options.onError(new Error('synthesis-failed'));
    await expect(ended).rejects.toThrow('synthesis-failed');
  });
});

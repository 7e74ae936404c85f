import * as fc from 'fast-check';

import { createSpeechEngineStandIn } from '@/test/standIns/speechEngine';

import { createSpeechStore } from './speechStore';

const phrase = (id, lang = 'ja') => ({
  id,
  text: `text ${id}`,
  lang,
  rate: 0.5,
});
const never = () => new Promise(() => {});
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const JAPANESE = [{ id: 'kyoko', tag: 'ja-JP', quality: 'standard' }];

function setUp(tags = ['ja-JP']) {
  const speechEngine = createSpeechEngineStandIn(tags);
  return { speechEngine, player: createSpeechStore(speechEngine) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('playing', () => {
  test('speaks with the voice and rate, and shows it until the end', async () => {
    const { speechEngine, player } = setUp(['en-US', 'ja-JP']);
    const shown = [];
    player.subscribe(({ playingId }, before) => {
      if (playingId !== before.playingId) shown.push(playingId);
    });
    const outcome = player.toggle(phrase('a'));
    await pass(60_000);
    expect(speechEngine.spoken).toEqual([
      { text: 'text a', rate: 0.5, language: 'ja-JP' },
    ]);
    expect(shown).toEqual(['a']);
    speechEngine.finish();
    expect(await outcome).toBe('finished');
    expect(shown).toEqual(['a', null]);
  });

  test('waits for the device to stop before speaking', async () => {
    const { speechEngine, player } = setUp();
    const stopped = Promise.withResolvers();
    speechEngine.stop = () => stopped.promise;
    player.toggle(phrase('a'));
    await pass();
    expect(speechEngine.spoken).toHaveLength(0);
    stopped.resolve();
    await pass();
    expect(speechEngine.spoken).toHaveLength(1);
  });

  test('a second tap stops', async () => {
    const { speechEngine, player } = setUp();
    const first = player.toggle(phrase('a'));
    await pass();
    expect(await player.toggle(phrase('a'))).toBe('stopped');
    expect(await first).toBe('stopped');
    expect(speechEngine.stops).toBe(2);
    expect(speechEngine.spoken).toHaveLength(1);
    expect(player.getState().playingId).toBeNull();
  });

  test('another row takes over, though a browser calls that an error', async () => {
    const { speechEngine, player } = setUp();
    const interrupted = Promise.withResolvers();
    jest.spyOn(speechEngine, 'speak').mockReturnValueOnce(interrupted.promise);
    const first = player.toggle(phrase('a'));
    await pass();
    player.toggle(phrase('b'));
    await pass();
    interrupted.reject(new Error('interrupted'));
    await pass();
    expect(await first).toBe('stopped');
    expect(player.getState().playingId).toBe('b');
    expect(speechEngine.stops).toBe(2);
  });

  test('a play stopped while the voices load stays silent', async () => {
    const { speechEngine, player } = setUp();
    const outcome = player.toggle(phrase('a'));
    player.stop();
    await pass();
    expect(await outcome).toBe('stopped');
    expect(speechEngine.spoken).toEqual([]);
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('No audio'))],
    ['never starts', never],
  ])('speech that %s fails, and the next tap plays', async (_, speak) => {
    const { speechEngine, player } = setUp();
    jest.spyOn(speechEngine, 'speak').mockImplementationOnce(speak);
    const outcome = player.toggle(phrase('a'));
    await pass(5000);
    expect(await outcome).toBe('failed');
    expect(player.getState().playingId).toBeNull();
    player.toggle(phrase('a'));
    await pass();
    expect(speechEngine.spoken).toHaveLength(1);
  });

  test('in any run of taps, only the last is heard and every play ends', async () => {
    const step = fc.constantFrom('a', 'b', 'noVoice', 'stop', 'finish', 'wait');
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 20 }), async steps => {
        const { speechEngine, player } = setUp();
        const { speak } = speechEngine;
        const heard = [];
        speechEngine.speak = utterance => {
          heard.push([utterance.text, `text ${player.getState().playingId}`]);
          return speak(utterance);
        };
        const outcomes = [];
        for (const action of steps) {
          if (action === 'stop') player.stop();
          else if (action === 'finish') speechEngine.finish();
          else if (action === 'wait') await pass();
          else
            outcomes.push(
              player.toggle(phrase(action, action === 'noVoice' ? 'th' : 'ja')),
            );
        }
        await pass();
        speechEngine.finish();
        expect(await Promise.all(outcomes)).not.toContain('failed');
        expect(heard.filter(([text, shown]) => text !== shown)).toEqual([]);
        expect(player.getState().playingId).toBeNull();
      }),
      { seed: 7 },
    );
  });
});

describe('the voice list', () => {
  test.each([
    ['is empty', async () => [], 'noVoice'],
    [
      'has only Cantonese',
      async () => [{ id: 'sinji', tag: 'zh-HK' }],
      'noVoice',
    ],
    [
      'is empty, then silent',
      jest.fn(never).mockResolvedValueOnce([]),
      'noVoice',
    ],
    ['fails', () => Promise.reject(new Error('No engine')), 'voicesUnknown'],
    ['never comes', never, 'voicesUnknown'],
  ])('nothing plays when it %s', async (_, voices, expected) => {
    const { speechEngine, player } = setUp();
    speechEngine.voices = voices;
    const outcome = player.toggle(phrase('a', 'zh-Hant'));
    await pass(3000);
    expect(await outcome).toBe(expected);
    expect(player.getState().playingId).toBeNull();
  });

  test('an empty first answer is not final', async () => {
    const { speechEngine, player } = setUp();
    jest.spyOn(speechEngine, 'voices').mockResolvedValueOnce([]);
    player.toggle(phrase('a'));
    await pass(1000);
    expect(speechEngine.spoken).toHaveLength(1);
  });

  test('an answer after the time-out serves the next tap', async () => {
    const { speechEngine, player } = setUp();
    speechEngine.voices = () =>
      new Promise(resolve => setTimeout(resolve, 4000, JAPANESE));
    player.refreshVoices();
    await pass(4000);
    player.toggle(phrase('a'));
    await pass();
    expect(speechEngine.spoken).toHaveLength(1);
  });

  test('is asked for once by callers that overlap, and not again by a tap', async () => {
    const { speechEngine, player } = setUp();
    jest.spyOn(speechEngine, 'voices');
    player.refreshVoices();
    player.refreshVoices();
    await pass();
    player.toggle(phrase('a'));
    await pass();
    expect(speechEngine.spoken).toHaveLength(1);
    expect(speechEngine.voices).toHaveBeenCalledTimes(1);
  });

  test('follows voices being installed and removed', async () => {
    const tags = ['ja-JP'];
    const { speechEngine, player } = setUp(tags);
    player.refreshVoices();
    await pass();
    tags[0] = 'zh-CN';
    player.refreshVoices();
    await pass();
    expect(player.getState().voices).toMatchObject([{ tag: 'zh-CN' }]);
    tags.push('th-TH');
    player.toggle(phrase('a', 'th'));
    await pass();
    expect(speechEngine.spoken).toMatchObject([{ language: 'th-TH' }]);
  });
});

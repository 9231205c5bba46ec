import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { createExpoAudio } from '@/platform/createExpoAudio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function mockExpoAudio() {
  const calls: string[] = [];
  const player = {
    seekTo: async (seconds: number) => {
      await Promise.resolve();
      calls.push(`seekTo(${seconds})`);
    },
    play: jest.fn(() => void calls.push('play')),
  };
  jest.mocked(setAudioModeAsync).mockReset().mockResolvedValue();
  jest
    .mocked(createAudioPlayer)
    .mockReset()
    .mockReturnValue(player as unknown as AudioPlayer);
  return { calls, player };
}

it('mixes with other apps from the moment that it is created', () => {
  mockExpoAudio();

  createExpoAudio();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  });
});

it('creates no player until the audio mode is set', async () => {
  mockExpoAudio();
  jest.mocked(setAudioModeAsync).mockReturnValue(new Promise(() => undefined));

  createExpoAudio().playCue('start');
  await jest.runAllTimersAsync();

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

it('preloads five players that keep the audio session active', async () => {
  mockExpoAudio();

  createExpoAudio();
  await jest.runAllTimersAsync();

  const options = jest.mocked(createAudioPlayer).mock.calls.map((call) => call[1]);
  expect(options).toEqual(Array(5).fill({ keepAudioSessionActive: true }));
});

it('finishes seeking to the start before the first play and before a replay', async () => {
  const { calls } = mockExpoAudio();
  const audio = createExpoAudio();

  audio.playCue('countdown');
  await jest.runAllTimersAsync();
  audio.playCue('countdown');
  await jest.runAllTimersAsync();

  expect(calls).toEqual(['seekTo(0)', 'play', 'seekTo(0)', 'play']);
});

it('plays the next cue after one that the system refused', async () => {
  const { calls, player } = mockExpoAudio();
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  const audio = createExpoAudio();

  audio.playCue('rest');
  audio.playCue('start');
  await jest.runAllTimersAsync();

  expect(calls.filter((call) => call === 'play')).toHaveLength(1);
});

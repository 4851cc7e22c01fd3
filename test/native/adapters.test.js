import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import { deviceServices } from '../../services/deviceServices';

// These three publish no mock of their own. expo-file-system's mock is an in-memory file system.
jest.mock('expo-haptics');
jest.mock('expo-sharing');
jest.mock('expo-speech');

const { backupFiles, haptics, speech, storage } = deviceServices;

describe('storage', () => {
  test('writes to AsyncStorage', async () => {
    await storage.setItem('written', 'value');

    expect(await AsyncStorage.getItem('written')).toBe('value');
  });

  test('reads from AsyncStorage', async () => {
    await AsyncStorage.setItem('stored', 'value');

    expect(await storage.getItem('stored')).toBe('value');
  });

  test('reads an absent key as null', async () => {
    expect(await storage.getItem('absent')).toBeNull();
  });

  test('rejects a failed read instead of reporting an absent key', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('read failed'));

    await expect(storage.getItem('stored')).rejects.toThrow('read failed');
  });
});

describe('backupFiles', () => {
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

  test('saveFile shares a JSON file with the given name and text', async () => {
    await backupFiles.saveFile('copy.json', '{"xp":1}');

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/copy\.json$/), {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
    expect(await getSharedFile().text()).toBe('{"xp":1}');
  });

  test('saveFile replaces an earlier file of the same name', async () => {
    await backupFiles.saveFile('same-day.json', '{"xp":1000}');
    await backupFiles.saveFile('same-day.json', '{}');

    expect(await getSharedFile().text()).toBe('{}');
  });

  test('saveFile rejects when sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('share failed'));

    await expect(backupFiles.saveFile('copy.json', '{}')).rejects.toThrow('share failed');
  });

  test('pickFile returns the size in bytes and the text of the chosen file', async () => {
    const file = new File(Paths.document, 'picked.json');
    file.write('"é"');
    jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: file, canceled: false });

    const pickedFile = await backupFiles.pickFile();

    expect(pickedFile.sizeBytes).toBe(4);
    expect(await pickedFile.readText()).toBe('"é"');
  });

  test('pickFile returns null when the picker is cancelled', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: null, canceled: true });

    expect(await backupFiles.pickFile()).toBeNull();
  });
});

describe('speech', () => {
  function findVoiceAmong(languages) {
    getAvailableVoicesAsync.mockResolvedValueOnce(languages.map((language) => ({ identifier: language, language })));
    return speech.findVoice();
  }

  test('finds no voice on a phone without an English one', async () => {
    expect(await findVoiceAmong(['es-US'])).toBeNull();
  });

  test('asks Android for English by a bare language code', async () => {
    const voice = await findVoiceAmong(['es-US', 'en-US']);

    voice.speak('Check the brakes.', jest.fn());

    expect(speak).toHaveBeenCalledWith('Check the brakes.', expect.objectContaining({ language: 'en' }));
  });

  test.each(['onDone', 'onStopped', 'onError'])('%s ends the utterance', async (callbackName) => {
    const voice = await findVoiceAmong(['en-US']);
    const onEnd = jest.fn();
    voice.speak('Check the brakes.', onEnd);
    const [, options] = speak.mock.lastCall;

    options[callbackName]();

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('stop stops the speech engine', async () => {
    const voice = await findVoiceAmong(['en-US']);
    stop.mockResolvedValueOnce();

    voice.stop();

    expect(stop).toHaveBeenCalledTimes(1);
  });
});

describe('haptics', () => {
  test.each([
    [true, NotificationFeedbackType.Success],
    [false, NotificationFeedbackType.Error],
  ])('signalAnswer(%s) plays the %s pattern', (isCorrect, expectedType) => {
    notificationAsync.mockResolvedValueOnce();

    haptics.signalAnswer(isCorrect);

    expect(notificationAsync).toHaveBeenCalledWith(expectedType);
  });
});

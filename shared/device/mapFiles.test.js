import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createMapFiles } from './mapFiles.js';

const PICKED_FILE = { uri: 'file:///picked/alps.mbtiles', sizeBytes: 1000 };

function startImport() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const options = { onProgress, signal: controller.signal };
  return {
    controller,
    onProgress,
    promise: createMapFiles().copyPackage('alps', PICKED_FILE, options),
  };
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  jest.clearAllTimers();
  await createMapFiles().deletePackage('alps');
});

if (Platform.OS === 'ios') {
  test('moves the temporary copy that the picker made', async () => {
    const move = jest.spyOn(File.prototype, 'move').mockResolvedValue();

    await startImport().promise;

    const [destination] = move.mock.lastCall;
    expect(destination.uri).toContain('map-packages/alps/package.mbtiles');
  });
} else {
  beforeEach(() => {
    jest.spyOn(File.prototype, 'copy').mockImplementation((destination) => {
      destination.write(new Uint8Array(400));
      return new Promise(() => {});
    });
  });

  test('reports the size of the growing copy as progress', async () => {
    const { onProgress } = startImport();

    await jest.advanceTimersByTimeAsync(250);

    expect(onProgress).toHaveBeenLastCalledWith({ bytesWritten: 400, totalBytes: 1000 });
  });

  test('rejects on abort without waiting for the copy', async () => {
    const { controller, promise } = startImport();

    controller.abort();

    await expect(promise).rejects.toThrow('aborted');
  });
}

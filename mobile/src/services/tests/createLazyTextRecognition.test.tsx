import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createLazyTextRecognition } from '../recognition/createLazyTextRecognition';

const IMAGE = { uri: 'file:///page.jpg', width: 1200, height: 1600 };
const PAGE_TEXT = { blocks: [], isComplete: true };
const RECOGNIZER = { Host: () => <View testID="host" />, recognizePage: async () => PAGE_TEXT };

test('mounting the host does not import the recognizer', () => {
  const importRecognizer = jest.fn();
  const { Host } = createLazyTextRecognition(importRecognizer);

  render(<Host />);

  expect(importRecognizer).not.toHaveBeenCalled();
});

test("preloading mounts the recognizer's host", async () => {
  const { Host, preloadRecognizer } = createLazyTextRecognition(async () => RECOGNIZER);
  render(<Host />);

  await act(async () => preloadRecognizer());

  expect(screen.getByTestId('host')).toBeOnTheScreen();
});

test('a page that arrives during the preload uses the same recognizer', async () => {
  const importRecognizer = jest.fn().mockResolvedValue(RECOGNIZER);
  const service = createLazyTextRecognition(importRecognizer);

  service.preloadRecognizer();
  await service.recognizePage(IMAGE);

  expect(importRecognizer).toHaveBeenCalledTimes(1);
});

test('a page is recognized after a failed preload', async () => {
  const importRecognizer = jest
    .fn()
    .mockRejectedValueOnce(new Error('import failed'))
    .mockResolvedValue(RECOGNIZER);
  const service = createLazyTextRecognition(importRecognizer);

  await act(async () => service.preloadRecognizer());

  expect(await service.recognizePage(IMAGE)).toBe(PAGE_TEXT);
});

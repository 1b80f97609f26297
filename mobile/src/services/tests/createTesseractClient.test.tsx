import { act, render } from '@testing-library/react-native';
import {
  createTesseractClient,
  RECOGNITION_TIMEOUT_MS,
} from '../recognition/createTesseractClient';
import { FakeDomWebView, getWebView } from './FakeDomWebView';

jest.mock('@expo/dom-webview', () => ({
  WebView: jest.requireActual('./FakeDomWebView').FakeDomWebView,
}));
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));
jest.useFakeTimers();

const DATA_URL = 'data:image/jpeg;base64,AAAA';
const PAGE = { width: 1200, height: 1600, lines: [], isComplete: true };

function mountClient() {
  const client = createTesseractClient();
  render(<client.Host />);
  /** Returns a mock that receives the page or the error. */
  function startRecognition() {
    const onSettled = jest.fn();
    act(() => void client.recognizeImage(DATA_URL).then(onSettled, onSettled));
    return onSettled;
  }
  return { startRecognition };
}

function sendResponse(
  response: object = { kind: 'recognized', page: PAGE },
  requestId = getWebView().pageProps.requestId,
) {
  return getWebView().callAction('onResponse', requestId, response);
}

function waitForTimeout() {
  return act(() => jest.advanceTimersByTimeAsync(RECOGNITION_TIMEOUT_MS));
}

test('resolves with the page that the WebView returns', async () => {
  const onSettled = mountClient().startRecognition();

  await sendResponse();

  expect(onSettled).toHaveBeenCalledWith(PAGE);
});

test('passes the image through an action instead of a prop', async () => {
  mountClient().startRecognition();

  expect(await getWebView().callAction('getDataUrl')).toBe(DATA_URL);
  expect(getWebView().pageProps).toEqual({ requestId: 0 });
});

test('rejects with the error of the WebView', async () => {
  const onSettled = mountClient().startRecognition();

  await sendResponse({ kind: 'failed', errorMessage: 'out of memory' });

  expect(onSettled).toHaveBeenCalledWith(new Error('Tesseract recognition failed: out of memory'));
});

test('rejects after the timeout, and unmounts the unresponsive WebView', async () => {
  const onSettled = mountClient().startRecognition();

  await waitForTimeout();

  expect(onSettled.mock.lastCall[0].message).toContain('timeout');
  expect(FakeDomWebView.mountedView).toBeNull();
});

test('ignores the late response to a request that timed out', async () => {
  const { startRecognition } = mountClient();
  startRecognition();
  const { requestId: staleRequestId } = getWebView().pageProps;
  await waitForTimeout();
  const onSettled = startRecognition();

  await sendResponse(undefined, staleRequestId);

  expect(onSettled).not.toHaveBeenCalled();
});

test('repeats the request in a new WebView if the process is killed', async () => {
  const onSettled = mountClient().startRecognition();
  const killedWebView = getWebView();

  await killedWebView.killProcess();
  await sendResponse();

  expect(getWebView() === killedWebView).toBe(false);
  expect(onSettled).toHaveBeenCalledWith(PAGE);
});

test('rejects if the process is killed twice for one image', async () => {
  const onSettled = mountClient().startRecognition();

  await getWebView().killProcess();
  await getWebView().killProcess();

  expect(onSettled.mock.lastCall[0].message).toContain('terminated');
});

test('a WebView that is killed while idle is replaced only for the next image', async () => {
  const { startRecognition } = mountClient();
  await getWebView().killProcess();
  expect(FakeDomWebView.mountedView).toBeNull();

  const onSettled = startRecognition();
  await sendResponse();

  expect(onSettled).toHaveBeenCalledWith(PAGE);
});

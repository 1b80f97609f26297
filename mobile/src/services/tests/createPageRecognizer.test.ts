import { File, Paths } from 'expo-file-system';
import { readDataUrl } from '../device/readDataUrl';
import { recognizeWithMlKit } from '../device/recognizeWithMlKit';
import { createPageRecognizer } from '../recognition/createPageRecognizer';

const mockRecognizeWithTesseract = jest.fn();
const mockRecognizeWithMlKit = jest.fn();

jest.mock('../recognition/createTesseractClient', () => ({
  createTesseractClient: () => ({
    recognizeImage: (dataUrl: string) => mockRecognizeWithTesseract(dataUrl),
  }),
}));
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  ...jest.requireActual('@react-native-ml-kit/text-recognition'),
  __esModule: true,
  default: { recognize: (uri: string, script: string) => mockRecognizeWithMlKit(uri, script) },
}));

function createMlKitLine(text: string, rowIndex: number) {
  const top = 100 + 300 * rowIndex;
  const cornerPoints = [
    { x: 100, y: top },
    { x: 500, y: top },
    { x: 500, y: top + 50 },
    { x: 100, y: top + 50 },
  ];
  return { text, frame: { left: 100, top, width: 400, height: 50 }, cornerPoints };
}

/** `rows` has the rows that each recognizer reads, by "Tesseract" or ML Kit's script name. */
function setRecognizedRows(rows: Record<string, string[]>, isComplete = true) {
  mockRecognizeWithTesseract.mockResolvedValue({
    isComplete,
    lines: (rows.Tesseract ?? []).map((text, rowIndex) => ({
      text,
      frame: { x: 100, y: 100 + 300 * rowIndex, w: 400, h: 50 },
      angle: 0,
    })),
  });
  mockRecognizeWithMlKit.mockReset().mockImplementation(async (_uri, script) => ({
    blocks: (rows[script] ?? []).map(createMlKitLine).map((line) => ({ ...line, lines: [line] })),
  }));
}

async function recognizePage() {
  const file = new File(Paths.cache, 'page.jpg');
  file.write('pixels');
  const pageText = await createPageRecognizer({ readDataUrl, recognizeWithMlKit }).recognizePage({
    uri: file.uri,
    width: 1200,
    height: 1600,
  });
  return { ...pageText, texts: pageText.blocks.map(({ text }) => text) };
}

test('passes the bytes of the file to Tesseract', async () => {
  setRecognizedRows({});

  await recognizePage();

  expect(mockRecognizeWithTesseract.mock.lastCall[0]).toMatch(/^data:.*;base64,cGl4ZWxz$/);
});

test('takes Arabic from Tesseract and Latin from ML Kit', async () => {
  setRecognizedRows({ Tesseract: ['مخرج', 'Entree'], Latin: ['zjao', 'Entrée'] });

  expect((await recognizePage()).texts).toEqual(['مخرج', 'Entrée']);
});

test.each([
  { model: 'Chinese', rows: { Chinese: ['紧急出口'], Japanese: ['緊急出口一'] } },
  { model: 'Japanese', rows: { Chinese: ['出口仗乙'], Japanese: ['出口はこちら'] } },
  { model: 'Korean', rows: { Latin: ['HI'], Korean: ['비상구'] } },
  { model: 'Devanagari', rows: { Latin: ['Fan'], Devanagari: ['निकास द्वार'] } },
  { model: 'Latin', rows: { Latin: ['Tea - 7'], Chinese: ['Tea 一 7'] } },
])('selects the $model model from what the models read', async ({ model, rows }) => {
  setRecognizedRows(rows);

  expect((await recognizePage()).texts).toEqual(rows[model]);
});

test('runs only the Latin model on an Arabic page', async () => {
  setRecognizedRows({ Tesseract: ['ممنوع الوقوف أمام البوابة الرئيسية'] });

  await recognizePage();

  expect(mockRecognizeWithMlKit.mock.calls.map(([, script]) => script)).toEqual(['Latin']);
});

test('a line without a frame, as Android may return, takes the frame of its block', async () => {
  setRecognizedRows({});
  mockRecognizeWithMlKit.mockResolvedValueOnce({
    blocks: [{ ...createMlKitLine('Exit', 0), lines: [{ text: 'Exit' }] }],
  });

  const { blocks } = await recognizePage();

  expect(blocks).toMatchObject([{ text: 'Exit', outlines: [{ centerX: 300, centerY: 125 }] }]);
});

test('reports that Tesseract ended early', async () => {
  setRecognizedRows({ Tesseract: ['مخرج'] }, false);

  expect((await recognizePage()).isComplete).toBe(false);
});

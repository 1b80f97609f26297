import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { createPageText } from '@mafhoom/dev/src/fakes/FakeTextRecognition';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/renderApp';
import type { PageText } from '../../../services/TextRecognitionService';

type RenderOptions = Parameters<typeof renderApp>[0];

/** What recognition returns for a photo. An array lists the texts of its blocks. */
type PhotoContent = string[] | PageText | Promise<PageText> | Error;

export const MENU = ['شوربة عدس ١٢', 'كبسة دجاج ٣٧', 'شاي بالنعناع ٧'];

export function openCamera(contents: PhotoContent[] = [], options: RenderOptions = {}) {
  const services = options.services ?? new FakeServices();
  services.textRecognition.outcomes.push(
    ...contents.map((content) => (Array.isArray(content) ? createPageText(content) : content)),
  );
  return renderApp({ url: '/camera', ...options, services });
}

export async function reviewPhoto(content: PhotoContent = MENU, options?: RenderOptions) {
  const app = await openCamera([content], options);
  await pressControl('Take photo');
  return app;
}

export async function scanPages(contents: PhotoContent[]) {
  const app = await openCamera(contents);
  await pressControl('Scan pages', 'switch');
  for (let index = 0; index < contents.length; index++) await pressControl('Take photo');
  return app;
}

export async function reviewScan(contents: PhotoContent[]) {
  const app = await scanPages(contents);
  await pressControl('Review');
  return app;
}

export function createArabicPages(pageCount: number) {
  return Array.from({ length: pageCount }, (_, index) => [`نص الصفحة ${index + 1}`]);
}

/** Returns a recognition that stays in progress until `finishRecognition` is called. */
export function createPendingRecognition() {
  let resolveContent: (pageText: PageText) => void;
  const content = new Promise<PageText>((resolve) => {
    resolveContent = resolve;
  });
  async function finishRecognition(texts: string[]) {
    resolveContent(createPageText(texts));
    await advanceTime(0);
  }
  return { content, finishRecognition };
}

export async function editPageText(text: string) {
  await pressControl(/^(Edit text|Type the text)$/);
  fireEvent.changeText(screen.getByLabelText('Text of the page'), text);
  await pressControl('Done');
}

import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';
import { createArabicPages, editPageText, reviewPhoto, reviewScan, scanPages } from './cameraSteps';

const LIMIT_MESSAGE = 'A scan is limited to 12 pages';

test('acceptance 7: the 13th capture is blocked with a toast', async () => {
  const { services } = await scanPages(createArabicPages(12));

  await pressControl('Take photo');

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('12 / 12')).toBeOnTheScreen();
  expect(services.pageImages.fileUris.size).toBe(12);
});

test('acceptance 7: Translate all returns the text of all 12 pages in order', async () => {
  const pages = createArabicPages(12);
  const { services } = await reviewScan(pages);

  await pressControl('Translate all');
  await screen.findByRole('button', { name: 'Copy the whole translation' });
  await pressControl('Copy the whole translation');

  expect(services.clipboard.text).toBe(pages.map(([text]) => `[en] ${text}`).join('\n\n'));
});

test('the picker is limited to the pages that the scan has room for', async () => {
  const { services } = await scanPages(createArabicPages(2));

  await pressControl('Album');

  expect(services.album.requestedMaxCounts).toEqual([10]);
});

test('picked photos beyond the limit are refused and deleted', async () => {
  const { services } = await scanPages([]);
  services.album.selection = Array(14).fill({ isDecodable: true });

  await pressControl('Album');

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(services.pageImages.fileUris.size).toBe(12);
});

test('an unreadable photo does not keep the other picked photos out', async () => {
  const { services } = await scanPages([]);
  services.album.selection = [true, false, true].map((isDecodable) => ({ isDecodable }));

  await pressControl('Album');

  expect(screen.getByText('2 / 12')).toBeOnTheScreen();
});

test('a thumbnail opens its page', async () => {
  await scanPages(createArabicPages(3));

  await pressControl('Page 2');

  expect(screen.getByRole('heading', { name: 'Page 2 of 3' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'نص الصفحة 2' })).toBeOnTheScreen();
});

test('going back to Camera keeps the pages', async () => {
  await reviewScan(createArabicPages(2));

  await pressControl('Back');

  expect(screen.getByText('2 / 12')).toBeOnTheScreen();
});

test('leaving a scan of several pages asks first', async () => {
  await scanPages(createArabicPages(2));

  await pressControl('Scan pages', 'switch');
  await pressControl('Cancel');

  expect(screen.getByText('2 / 12')).toBeOnTheScreen();
});

test('discarding a scan deletes its images', async () => {
  const { services } = await scanPages(createArabicPages(2));

  await pressControl('Scan pages', 'switch');
  await pressControl('Discard scan');

  expect(screen.getByRole('switch', { name: 'Scan pages' })).not.toBeChecked();
  expect(services.pageImages.fileUris.size).toBe(0);
});

test('removing a page deletes its image and shows the next page', async () => {
  const { services } = await reviewScan(createArabicPages(3));

  await pressControl('Remove page');
  await pressControl('Remove');

  expect(screen.getByRole('heading', { name: 'Page 1 of 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'نص الصفحة 2' })).toBeOnTheScreen();
  expect(services.pageImages.fileUris.size).toBe(2);
});

test('removing the only page returns to Camera', async () => {
  const { getPathname } = await reviewScan(createArabicPages(1));

  await pressControl('Remove page');
  await pressControl('Remove');

  expect(getPathname()).toBe('/camera');
});

test('a retake replaces the page at its position, also in a full scan', async () => {
  const { services } = await scanPages(createArabicPages(12));
  await pressControl('Page 2');

  await pressControl('Retake');
  await pressControl('Take photo');

  expect(screen.getByRole('heading', { name: 'Page 2 of 12' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Text of photo 13' })).toBeOnTheScreen();
  expect(services.pageImages.fileUris.size).toBe(12);
});

test('after a cancelled retake, the next photo is a new page', async () => {
  await reviewScan(createArabicPages(2));
  await pressControl('Retake');

  await pressControl('Cancel');
  await pressControl('Take photo');

  expect(screen.getByText('3 / 12')).toBeOnTheScreen();
});

test('retaking an edited page asks first', async () => {
  await reviewScan(createArabicPages(2));
  await editPageText('نص معدل');

  await pressControl('Retake');

  expect(screen.getByText('Retake this page?')).toBeOnTheScreen();
});

test('Add page turns a single photo into a scan and keeps its edits', async () => {
  await reviewPhoto();
  await editPageText('نص معدل');

  await pressControl('Add page');
  await pressControl('Take photo');
  await pressControl('Review');
  await pressControl('Edit text');

  expect(screen.getByDisplayValue('نص معدل')).toBeOnTheScreen();
});

test('changing the interface language warns that the scan would be lost', async () => {
  await scanPages(createArabicPages(1));
  await pressControl('More', 'tab');
  await pressControl('Settings');

  await pressControl('العربية', 'radio');

  expect(screen.getByText(/The pages you scanned/)).toBeOnTheScreen();
});

test('a link to Page Review without a scan opens Camera', async () => {
  const { getPathname } = await renderApp({ url: '/page-review' });

  expect(getPathname()).toBe('/camera');
});

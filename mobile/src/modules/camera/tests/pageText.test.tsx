import { createPageText } from '@mafhoom/dev/src/fakes/FakeTextRecognition';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../tests/support/renderApp';
import { createPendingRecognition, editPageText, MENU, reviewPhoto } from './cameraSteps';

const EDITED_TEXT = 'قهوة عربية';

describe('recognition', () => {
  test('shows its progress and disables the actions until it ends', async () => {
    const { content, finishRecognition } = createPendingRecognition();
    await reviewPhoto(content);
    expect(screen.getByText('Reading the text on your device…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Translate page' })).toBeDisabled();

    await finishRecognition(MENU);

    expect(screen.getByRole('button', { name: 'Translate page' })).toBeEnabled();
  });

  test('a photo without text names the scripts that can be read', async () => {
    await reviewPhoto([]);

    expect(screen.getByText('No text detected — try better light.')).toBeOnTheScreen();
    expect(screen.getByText(/Arabic, Latin, Chinese, Japanese, Korean/)).toBeOnTheScreen();
  });

  test('a failure can be retried', async () => {
    await reviewPhoto(new Error('timeout'));
    expect(screen.getByText('Could not read this photo')).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Text of photo 2' })).toBeOnTheScreen();
  });

  test('an incomplete result warns that text may be missing', async () => {
    await reviewPhoto({ ...createPageText(MENU), isComplete: false });

    expect(screen.getByText(/^Some text may be missing/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('the editor has a line for each paragraph or row', async () => {
    const pageText = createPageText(['Terms', 'Pay monthly.', 'Return the keys.']);
    pageText.blocks[2].continuesParagraph = true;
    await reviewPhoto(pageText);

    await pressControl('Edit text');

    expect(screen.getByLabelText('Text of the page')).toHaveProp(
      'value',
      'Terms\nPay monthly. Return the keys.',
    );
  });

  test('page translation uses the edited text', async () => {
    const { proxy } = await reviewPhoto();

    await editPageText(EDITED_TEXT);
    await pressControl('Translate page');

    expect(proxy.translateRequests).toEqual([{ text: EDITED_TEXT, source: 'ar', target: 'en' }]);
  });

  test('the text of an unread photo can be typed and translated', async () => {
    await reviewPhoto([]);

    await editPageText(EDITED_TEXT);
    await pressControl('Translate page');

    expect(screen.getByText(`[en] ${EDITED_TEXT}`)).toBeOnTheScreen();
  });

  test('closing the editor without Done keeps the edit', async () => {
    await reviewPhoto();
    await pressControl('Edit text');
    fireEvent.changeText(screen.getByLabelText('Text of the page'), EDITED_TEXT);

    await pressControl('Close');
    await pressControl('Edit text');

    expect(screen.getByDisplayValue(EDITED_TEXT)).toBeOnTheScreen();
  });

  test('restoring the recognized text can be undone', async () => {
    await reviewPhoto();
    await editPageText(EDITED_TEXT);
    await pressControl('Edit text');

    await pressControl('Restore the text of the photo');
    expect(screen.getByDisplayValue(MENU.join('\n'))).toBeOnTheScreen();
    await pressControl('Undo');

    expect(screen.getByDisplayValue(EDITED_TEXT)).toBeOnTheScreen();
  });

  test('going back from an edited photo needs a confirmation', async () => {
    const { getPathname } = await reviewPhoto();
    await editPageText(EDITED_TEXT);

    await pressControl('Back');
    expect(getPathname()).toBe('/page-review');
    await pressControl('Discard scan');

    expect(getPathname()).toBe('/camera');
  });
});

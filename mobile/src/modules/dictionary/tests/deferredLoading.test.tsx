import { createFavourite } from '@mafhoom/dev/src/sampleData';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';

const mockRecordEvaluation = jest.fn();

jest.mock('@mafhoom/common/content/dictionary', () => {
  mockRecordEvaluation();
  return jest.requireActual('@mafhoom/common/content/dictionary');
});

test('the dictionary is evaluated when its screen opens, and not before', async () => {
  await renderApp({ storedData: { favourites: [createFavourite('word', 'journey-noun')] } });
  await pressControl('More', 'tab');
  expect(mockRecordEvaluation).not.toHaveBeenCalled();

  await pressControl('Dictionary');

  expect(mockRecordEvaluation).toHaveBeenCalledTimes(1);
});

import { markMissingAmounts } from '../../src/numbers/markMissingAmounts';
import { joinWords } from '../../src/recognition/joinWords';
import { createReading, createWords, type StubReading } from '../support/readings';

function markRows(rows: string[]): string[] {
  const lines = rows.map((row, index) => {
    const readings = row
      .split(' ')
      .reverse()
      .map((text): StubReading => [text, 95]);
    return createReading(createWords(...readings), { top: 30 * index, bottom: 30 * index + 20 });
  });
  return markMissingAmounts(lines).map(({ words }) => joinWords(words));
}

it('marks the missing amount of a row in a price list', () => {
  expect(markRows(['شاي ٧ ريال', 'قهوة ريال', 'ماء ٢ ريال'])).toEqual([
    'شاي ٧ ريال',
    'قهوة [?] ريال',
    'ماء ٢ ريال',
  ]);
});

it('leaves a currency in running text alone', () => {
  expect(markRows(['الغرامة ألف ريال'])).toEqual(['الغرامة ألف ريال']);
});

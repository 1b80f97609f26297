import fc from 'fast-check';

import { buildTextBlocks } from '../../src/layout/buildTextBlocks';
import type { TextLine } from '../../src/types';
import { createColumn, createLine, rotateLines } from '../support/lines';

function getTexts(lines: TextLine[]): string[] {
  return buildTextBlocks(lines).map(({ text }) => text);
}

describe('prose', () => {
  const wrappedLines = createColumn(
    ['يرجى الحضور إلى المطار قبل', 'موعد الإقلاع. هل تحتاج مساعدة؟'],
    0,
    0,
    300,
  );

  it('joins wrapped lines and splits them into sentences', () => {
    expect(getTexts(wrappedLines)).toEqual([
      'يرجى الحضور إلى المطار قبل موعد الإقلاع.',
      'هل تحتاج مساعدة؟',
    ]);
  });

  it('gives an Arabic sentence the right-hand part of the line in which it ends', () => {
    expect(buildTextBlocks(wrappedLines)[0].frames).toEqual([
      { x: 0, y: 0, w: 300, h: 20 },
      { x: 170, y: 30, w: 130, h: 20 },
    ]);
  });

  it('rejoins a justified line that was split at a wide space', () => {
    const parts = [createLine('يرجى الحضور', 180, 0, 120), createLine('إلى المطار قبل', 0, 0, 160)];
    expect(getTexts([...parts, wrappedLines[1]])).toEqual(getTexts(wrappedLines));
  });

  it('keeps a short heading apart from the paragraph below it', () => {
    expect(getTexts([createLine('تنبيه', 250, -1, 50), ...wrappedLines])[0]).toBe('تنبيه');
  });

  it('starts a new block at each list marker', () => {
    const items = ['١ - اغسل يديك بالماء والصابون', '٢ - حافظ على مسافة آمنة دائما'];
    expect(getTexts(createColumn(items, 0, 0, 300))).toEqual(items);
  });

  it('joins a word that is hyphenated across lines', () => {
    const lines = createColumn(
      ['Please confirm your hotel reser-', 'vation before you arrive here.'],
      0,
      0,
      300,
    );
    expect(getTexts(lines)).toEqual([
      'Please confirm your hotel reservation before you arrive here.',
    ]);
  });

  it('joins Chinese lines without a space', () => {
    const lines = createColumn(['请在起飞前三小时到达', '机场并检查您的护照。'], 0, 0, 200);
    expect(getTexts(lines)).toEqual(['请在起飞前三小时到达机场并检查您的护照。']);
  });

  it('does not end a sentence at an unread number', () => {
    const text = 'عند الشراء بقيمة [?] جنيه أو أكثر';
    expect(getTexts([createLine(text, 0, 0, 300)])).toEqual([text]);
  });

  it('continues a sentence in the next column', () => {
    const firstColumn = [
      'The tenant must pay the rent',
      'at the start of each month',
      'and must return all of the',
    ];
    const secondColumn = ['keys on the day of leaving.'];
    const lines = [
      ...createColumn(firstColumn, 0, 0, 280),
      ...createColumn(secondColumn, 320, 0, 280),
    ];
    expect(getTexts(lines)).toEqual([[...firstColumn, ...secondColumn].join(' ')]);
  });
});

describe('reading order', () => {
  const arabicColumns = [
    ...createColumn(['قهوة', 'شاي'], 0, 1, 100),
    ...createColumn(['شوربة', 'سلطة'], 200, 1, 100),
  ];

  it('reads Arabic columns from right to left', () => {
    expect(getTexts(arabicColumns)).toEqual(['شوربة', 'سلطة', 'قهوة', 'شاي']);
  });

  it('reads English columns from left to right', () => {
    const lines = [
      ...createColumn(['Coffee', 'Tea'], 200, 0, 100),
      ...createColumn(['Soup', 'Salad'], 0, 0, 100),
    ];
    expect(getTexts(lines)).toEqual(['Soup', 'Salad', 'Coffee', 'Tea']);
  });

  it('reads a title above the gutter before the columns', () => {
    expect(getTexts([...arabicColumns, createLine('القائمة', 120, 0, 60)])).toEqual([
      'القائمة',
      'شوربة',
      'سلطة',
      'قهوة',
      'شاي',
    ]);
  });

  it('reads a sideways page in the order of the upright page', () => {
    expect(getTexts(rotateLines(arabicColumns, Math.PI / 2))).toEqual([
      'شوربة',
      'سلطة',
      'قهوة',
      'شاي',
    ]);
  });
});

describe('menus', () => {
  const menuLines = [
    ...createColumn(['شوربة عدس', 'ورق عنب'], 700, 0, 100),
    ...createColumn(['١٢ ريال', '[?]'], 0, 0, 50),
  ];

  it('joins each item with its price', () => {
    expect(getTexts(menuLines)).toEqual(['شوربة عدس ١٢ ريال', 'ورق عنب [?]']);
  });

  it('follows the rows of a skewed page', () => {
    expect(getTexts(rotateLines(menuLines, 0.05))).toEqual(['شوربة عدس ١٢ ريال', 'ورق عنب [?]']);
  });

  it('gives a price to the item before it, although the next column is nearer', () => {
    const lines = [
      createLine('Soup', 0, 0, 60),
      createLine('12', 250, 0, 20),
      createLine('Tea', 300, 0, 60),
      createLine('7', 550, 0, 10),
    ];
    expect(getTexts(lines)).toEqual(['Soup 12', 'Tea 7']);
  });

  it('does not join long rows that end in a price', () => {
    const rows = ['سمك مقلي مع الأرز ٥٤ ريال', 'دجاج مشوي مع الخضار ٣٧ ريال'];
    expect(getTexts(createColumn(rows, 0, 0, 300))).toEqual(rows);
  });
});

describe('languages', () => {
  it('splits a label from its translation on the same line', () => {
    expect(getTexts([createLine('مخرج الطوارئ Emergency Exit', 0, 0, 300)])).toEqual([
      'مخرج الطوارئ',
      'Emergency Exit',
    ]);
  });

  it('keeps a Latin name inside an Arabic line', () => {
    expect(getTexts([createLine('تواصل معنا عبر WhatsApp', 0, 0, 300)])).toHaveLength(1);
  });

  it.each([
    ['مخرج', 'ar'],
    ['출구', 'ko'],
    ['非常口です', 'ja'],
    ['Exit', null],
    ['12', null],
  ])('gives %s the language %s', (text, lang) => {
    expect(buildTextBlocks([createLine(text, 0, 0, 100)])[0].lang).toBe(lang);
  });
});

it('ignores blank lines', () => {
  expect(buildTextBlocks([createLine('  ', 0, 0, 100)])).toEqual([]);
});

it('keeps every word of any layout exactly once', () => {
  const coordinate = fc.nat(300);
  const line = fc.record({
    text: fc
      .array(fc.constantFrom('مطار', 'فندق.', 'Exit', '12', '[?]'), { minLength: 1, maxLength: 8 })
      .map((words) => words.join(' ')),
    frame: fc.record({ x: coordinate, y: coordinate, w: coordinate, h: fc.nat(40) }),
  });
  const getSortedWords = (texts: string[]): string[] =>
    texts.flatMap((text) => text.split(' ')).sort();
  fc.assert(
    fc.property(fc.array(line, { maxLength: 20 }), (lines) => {
      expect(getSortedWords(getTexts(lines))).toEqual(
        getSortedWords(lines.map(({ text }) => text)),
      );
    }),
  );
});

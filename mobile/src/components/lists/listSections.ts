export interface ListSection<Item> {
  /** A section without a key has no heading. */
  headingKey?: string;
  items: readonly Item[];
}

export type ListRow<Item> =
  | { kind: 'heading'; key: string }
  | { kind: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Starts a section wherever `getHeadingKey` changes between consecutive items. */
export function groupIntoSections<Item>(
  items: readonly Item[],
  getHeadingKey: (item: Item, previousKey: string | undefined) => string,
): ListSection<Item>[] {
  const sections: { headingKey: string; items: Item[] }[] = [];
  for (const item of items) {
    const lastSection = sections.at(-1);
    const headingKey = getHeadingKey(item, lastSection?.headingKey);
    if (headingKey === lastSection?.headingKey) lastSection.items.push(item);
    else sections.push({ headingKey, items: [item] });
  }
  return sections;
}

export function flattenSections<Item extends { id: string }>(
  sections: readonly ListSection<Item>[],
): ListRow<Item>[] {
  const rows: ListRow<Item>[] = [];
  for (const { headingKey, items } of sections) {
    if (headingKey !== undefined) rows.push({ kind: 'heading', key: headingKey });
    items.forEach((item, index) => {
      const isLast = index === items.length - 1;
      rows.push({ kind: 'item', key: item.id, item, isFirst: index === 0, isLast });
    });
  }
  return rows;
}

import type { Box } from '../geometry';

const CELL_SIZE = 32;
/** Exceeds the number of cell columns of any image, which makes cell keys unique. */
const KEY_STRIDE = 1024;

function getCellKeys(box: Box): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(box.top / CELL_SIZE); row * CELL_SIZE <= box.bottom; row++) {
    for (let column = Math.floor(box.left / CELL_SIZE); column * CELL_SIZE <= box.right; column++) {
      keys.push(row * KEY_STRIDE + column);
    }
  }
  return keys;
}

/** A uniform grid, which keeps neighbor searches linear on noise and halftone. */
export class SpatialIndex {
  private readonly indexesByCell = new Map<number, number[]>();

  constructor(boxes: readonly Box[]) {
    boxes.forEach((box, index) => {
      for (const key of getCellKeys(box)) {
        const indexes = this.indexesByCell.get(key);
        if (indexes) indexes.push(index);
        else this.indexesByCell.set(key, [index]);
      }
    });
  }

  /** Returns the indexes of all boxes that intersect `area`, and of some that are near it. */
  findIndexes(area: Box): Set<number> {
    const indexes = new Set<number>();
    for (const key of getCellKeys(area)) {
      for (const index of this.indexesByCell.get(key) ?? []) indexes.add(index);
    }
    return indexes;
  }
}

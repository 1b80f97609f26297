/** Union-find over the indexes 0 to `size - 1`. */
export class DisjointSets {
  private readonly parents: Int32Array;

  constructor(size: number) {
    this.parents = new Int32Array(size).map((_, index) => index);
  }

  mergeSets(firstIndex: number, secondIndex: number): void {
    this.parents[this.findRoot(secondIndex)] = this.findRoot(firstIndex);
  }

  /** Partitions `items` by the set of their index. */
  groupItems<T>(items: readonly T[]): T[][] {
    const groups: T[][] = [];
    const groupIndexes = new Int32Array(items.length).fill(-1);
    items.forEach((item, index) => {
      const root = this.findRoot(index);
      if (groupIndexes[root] < 0) groupIndexes[root] = groups.push([item]) - 1;
      else groups[groupIndexes[root]].push(item);
    });
    return groups;
  }

  private findRoot(startIndex: number): number {
    let index = startIndex;
    while (this.parents[index] !== index) {
      this.parents[index] = this.parents[this.parents[index]];
      index = this.parents[index];
    }
    return index;
  }
}

import { getArea, getCenter, getHeight, getWidth, padBox } from '../geometry';
import { DisjointSets } from './DisjointSets';
import type { Component } from './findComponents';
import { SpatialIndex } from './SpatialIndex';

/** More dots than an ellipsis, or the zeros of ١٠٠٠٠٠٠. */
const MIN_DOT_COUNT = 8;
const MAX_DOT_HEIGHT = 10;
/** Small letters are less solid. */
const MIN_DOT_FILL_RATIO = 0.62;
const MAX_DOT_ASPECT_RATIO = 2;
const MAX_PIXEL_COUNT_RATIO = 2;
// In dot heights.
const MAX_DOT_PITCH = 3.5;
const MAX_VERTICAL_OFFSET = 0.45;

function isDot({ box, pixelCount }: Component): boolean {
  const aspectRatio = getWidth(box) / getHeight(box);
  return (
    pixelCount >= MIN_DOT_FILL_RATIO * getArea(box) &&
    getHeight(box) <= MAX_DOT_HEIGHT &&
    Math.max(aspectRatio, 1 / aspectRatio) <= MAX_DOT_ASPECT_RATIO
  );
}

function areConsecutiveDots(first: Component, second: Component): boolean {
  const height = Math.max(getHeight(first.box), getHeight(second.box));
  const pixelCountRatio = first.pixelCount / second.pixelCount;
  return (
    Math.abs(getCenter(first.box).x - getCenter(second.box).x) <= MAX_DOT_PITCH * height &&
    Math.abs(getCenter(first.box).y - getCenter(second.box).y) <= MAX_VERTICAL_OFFSET * height &&
    Math.max(pixelCountRatio, 1 / pixelCountRatio) <= MAX_PIXEL_COUNT_RATIO
  );
}

/** Removes the rows of dots between a menu item and its price, which Tesseract reads as letters. */
export function removeLeaders(components: readonly Component[]): Component[] {
  const dots = components.filter(isDot);
  const spatialIndex = new SpatialIndex(dots.map(({ box }) => box));
  const sets = new DisjointSets(dots.length);
  dots.forEach((dot, index) => {
    for (const otherIndex of spatialIndex.findIndexes(
      padBox(dot.box, MAX_DOT_PITCH * getHeight(dot.box), 0),
    )) {
      if (areConsecutiveDots(dot, dots[otherIndex])) sets.mergeSets(index, otherIndex);
    }
  });
  const leaderDots = new Set(
    sets
      .groupItems(dots)
      .filter((group) => group.length >= MIN_DOT_COUNT)
      .flat(),
  );
  return components.filter((component) => !leaderDots.has(component));
}

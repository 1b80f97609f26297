interface Size {
  width: number;
  height: number;
}

/** As on both platforms, a context loads lazily, and applies a transformer to its last result. */
export class FakeImageManipulator {
  /** The size of each decodable file after its EXIF orientation is applied. */
  readonly uprightSizes = new Map<string, Size>();
  readonly unreleasedObjects = new Set<object>();

  manipulate(uri: string) {
    let size = this.uprightSizes.get(uri);
    const context = this.createSharedObject({
      resize(newSize: Size) {
        size = newSize;
      },
      renderAsync: async () => {
        this.assertUnreleased(context);
        if (!size) throw new Error(`Could not load the image: ${uri}`);
        return this.createImage(size);
      },
    });
    return context;
  }

  private createImage(size: Size) {
    const image = this.createSharedObject({
      ...size,
      saveAsync: async ({ format }: { format: string }) => {
        this.assertUnreleased(image);
        return { ...size, uri: `file:///cache/ImageManipulator/1.${format}`, base64: null };
      },
    });
    return image;
  }

  private createSharedObject<Members extends object>(members: Members) {
    const object = { ...members, release: () => void this.unreleasedObjects.delete(object) };
    this.unreleasedObjects.add(object);
    return object;
  }

  private assertUnreleased(object: object) {
    if (!this.unreleasedObjects.has(object)) throw new Error('The shared object was released');
  }
}

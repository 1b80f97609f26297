// The part of the runtime's Emscripten bindings that the proxy uses. The package has no types.

/** A C++ object on the WebAssembly heap, which the garbage collector does not free. */
export interface NativeObject {
  delete(): void;
}

export interface NativeVector<Element> extends NativeObject {
  push_back(element: Element): void;
  /** Returns a copy, which needs its own `delete()`. */
  get(index: number): Element;
}

export interface AlignedMemory extends NativeObject {
  getByteArrayView(): Int8Array;
}

interface ResponseOptions {
  alignment: boolean;
  html: boolean;
  qualityScores: boolean;
}

interface TranslationResponse extends NativeObject {
  getTranslatedText(): string;
}

interface BlockingService {
  translate(
    model: NativeObject,
    texts: NativeVector<string>,
    options: NativeVector<ResponseOptions>,
  ): NativeVector<TranslationResponse>;
}

export interface BergamotRuntime {
  /** The exports of the WebAssembly instance. */
  asm: Record<string, (...parameters: number[]) => unknown>;
  AlignedMemory: new (byteCount: number, alignmentBytes: number) => AlignedMemory;
  AlignedMemoryList: new () => NativeVector<AlignedMemory>;
  BlockingService: new (options: { cacheSize: number }) => BlockingService;
  TranslationModel: new (
    configYaml: string,
    weights: AlignedMemory,
    shortlist: AlignedMemory,
    vocabularies: NativeVector<AlignedMemory>,
    qualityModel: null,
  ) => NativeObject;
  VectorResponseOptions: new () => NativeVector<ResponseOptions>;
  VectorString: new () => NativeVector<string>;
}

/** The part of tesseract.js-core that this workspace calls. The package ships no types. */
declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  export interface TessBaseApi {
    Init(dataPath: null, language: string, engineMode: number): number;
    SetVariable(name: string, value: string): boolean;
    SetPageSegMode(mode: number): void;
    /** Loads the image from `/input` in the module's file system. */
    SetImageFile(exifOrientation: number, angle: number): number;
    Recognize(monitor: null): number;
    GetTSVText(pageIndex: number): string;
    /** Returns 0 if `word` is not in the model's word list. */
    IsValidWord(word: string): number;
  }

  export interface TesseractCore {
    FS: { writeFile(path: string, data: Uint8Array): void; unlink(path: string): void };
    TessBaseAPI: new () => TessBaseApi;
  }

  export default function createTesseractCore(options: {
    wasmBinary: Uint8Array;
    print(message: string): void;
    printErr(message: string): void;
    TesseractProgress(percent: number): void;
  }): Promise<TesseractCore>;
}

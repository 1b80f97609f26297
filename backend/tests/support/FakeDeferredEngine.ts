import { EventEmitter, once } from 'node:events';
import type { LanguagePair } from '@mafhoom/common/languages';
import type { TranslationEngine } from '../../src/engine/TranslationEngine';

interface EngineCall {
  signal: AbortSignal;
  resolve(translations: string[]): void;
}

/** Leaves each call pending until the test resolves it or its signal aborts. */
export class FakeDeferredEngine implements TranslationEngine {
  private readonly emitter = new EventEmitter();

  translateSentences(_: string[], _pair: LanguagePair, signal: AbortSignal): Promise<string[]> {
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      this.emitter.emit('call', { signal, resolve });
    });
  }

  async waitForCall(): Promise<EngineCall> {
    const [call] = await once(this.emitter, 'call');
    return call;
  }
}

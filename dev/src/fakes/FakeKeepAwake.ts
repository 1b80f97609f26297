import type { KeepAwakeService } from '@mafhoom/mobile/src/services/Services';

export class FakeKeepAwake implements KeepAwakeService {
  isEnabled = false;

  setKeepAwake(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}

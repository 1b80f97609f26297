import type { TextDirection } from '@mafhoom/common/languages';
import { deviceLayoutDirection } from '@mafhoom/mobile/src/services/device/deviceLayoutDirection';
import type { LayoutDirectionService } from '@mafhoom/mobile/src/services/Services';

/** Counts reloads without performing them. */
export class FakeLayoutDirection implements LayoutDirectionService {
  readonly DirectionView = deviceLayoutDirection.DirectionView;
  nativeDirection: TextDirection = 'ltr';
  reloadCount = 0;

  isDirectionApplied(direction: TextDirection): boolean {
    return direction === this.nativeDirection;
  }

  async reloadWithDirection(direction: TextDirection): Promise<void> {
    this.nativeDirection = direction;
    this.reloadCount++;
  }
}

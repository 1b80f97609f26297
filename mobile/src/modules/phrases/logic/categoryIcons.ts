import type { Category } from '@mafhoom/common/content/types';
import type { IconName } from '../../../components/text/Icon';
import type { Tone } from '../../../theme/tokens';

const TONES_BY_CATEGORY_ID: Partial<Record<string, Tone>> = {
  airport: 'tertiary',
  hotel: 'accent',
  restaurant: 'warning',
  shopping: 'accent',
  study: 'tertiary',
  transport: 'warning',
  hospital: 'error',
  emergency: 'error',
  'asking-for-help': 'warning',
  numbers: 'accent',
  time: 'tertiary',
};

export function getCategoryIcon({ id, icon }: Category): { icon: IconName; tone: Tone } {
  return { icon: icon as IconName, tone: TONES_BY_CATEGORY_ID[id] ?? 'primary' };
}

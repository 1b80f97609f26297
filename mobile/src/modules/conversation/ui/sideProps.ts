import type { ColorName } from '../../../theme/tokens';
import type { ConversationController } from '../logic/ConversationController';
import type { Side } from '../logic/conversationTurn';

/** Describes one half of the screen to the components inside it. */
export interface SideProps {
  controller: ConversationController;
  side: Side;
  language: string;
}

export const MAX_HALF_WIDTH = 840;

export const SIDE_COLORS = {
  A: {
    main: 'primary',
    onMain: 'onPrimary',
    container: 'primaryContainer',
    onContainer: 'onPrimaryContainer',
  },
  B: {
    main: 'accent',
    onMain: 'onAccent',
    container: 'accentContainer',
    onContainer: 'onAccentContainer',
  },
} as const satisfies Record<Side, Record<string, ColorName>>;

import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useSession } from '../../../state/storeHooks';
import { ThemeContext } from '../../../theme/ThemeContext';
import { THEMES } from '../../../theme/tokens';
import { LargeTextView } from './LargeTextView';

export function LargeTextScreen(): ReactNode {
  const content = useSession(({ largeText }) => largeText);

  // `Redirect` would stack a second copy of the tabs on the one below this screen.
  useFocusEffect(
    useCallback(() => {
      if (!content) router.dismissTo('/');
    }, [content]),
  );

  return (
    <ThemeContext value={THEMES.dark}>{content && <LargeTextView {...content} />}</ThemeContext>
  );
}

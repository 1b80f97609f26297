import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from '../../../components/layout/stackOptions';
import { isOpenedFromTranslate } from '../../../components/translation/contentLinks';

export function MoreLayout(): ReactNode {
  return (
    <Stack
      screenOptions={STACK_OPTIONS}
      screenListeners={({ route }) => ({
        beforeRemove({ data: { action } }) {
          // An edge swipe and a press on the More tab are other actions, which reveal More.
          if (action.type === 'GO_BACK' && isOpenedFromTranslate(route)) router.navigate('/');
        },
      })}
    />
  );
}

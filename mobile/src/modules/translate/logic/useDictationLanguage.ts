import { AUTO_DETECT } from '@mafhoom/common/api';
import { getPartnerLanguage, isArabicOrEnglish, isLanguageCode } from '@mafhoom/common/languages';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useInterfaceLanguage } from '../../../i18n/InterfaceLanguageProvider';
import { useSetting } from '../../../state/storeHooks';
import type { TranslateController } from './TranslateController';

/** Returns the language to listen in. A recognizer needs one also when the source is Detect. */
export function useDictationLanguage(controller: TranslateController): string {
  const source = useSetting('lastSource');
  const target = useSetting('lastTarget');
  const interfaceLanguage = useInterfaceLanguage();
  const detectedLanguage = useStore(controller.store, (state) => state.translation?.detectedLang);
  // Outlives the result, which is discarded when the input is cleared.
  const [lastLanguage, setLastLanguage] = useState<string>();
  if (detectedLanguage && detectedLanguage !== lastLanguage && isLanguageCode(detectedLanguage)) {
    setLastLanguage(detectedLanguage);
  }

  if (source !== AUTO_DETECT) return source;
  if (lastLanguage && lastLanguage !== target) return lastLanguage;
  return isArabicOrEnglish(target) ? getPartnerLanguage(target) : interfaceLanguage;
}

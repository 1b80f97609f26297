import { isArabicOrEnglish } from '@mafhoom/common/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { InterfaceDirectionView } from '../../../components/layout/InterfaceDirectionView';
import {
  InterfaceLanguageProvider,
  useInterfaceLanguage,
} from '../../../i18n/InterfaceLanguageProvider';
import { useSetting } from '../../../state/storeHooks';
import { useTheme } from '../../../theme/ThemeContext';
import { SideControls } from './SideControls';
import { MAX_HALF_WIDTH, SIDE_COLORS, type SideProps } from './sideProps';
import { TurnList } from './TurnList';

interface ConversationHalfProps extends Omit<SideProps, 'language'> {
  /** Applies outside the rotation and the half's own layout direction. */
  style: StyleProp<ViewStyle>;
}

export function ConversationHalf({ controller, side, style }: ConversationHalfProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors[SIDE_COLORS[side].container];
  const language = useSetting('conversationLanguages')[side];
  const appLanguage = useInterfaceLanguage();
  const interfaceLanguage = side === 'B' && isArabicOrEnglish(language) ? language : appLanguage;
  return (
    <View style={[styles.half, { backgroundColor }, style]}>
      <InterfaceLanguageProvider language={interfaceLanguage}>
        <InterfaceDirectionView
          role="region"
          aria-label={t(`conversation.side${side}`)}
          style={[styles.content, side === 'B' && styles.rotated]}
        >
          <TurnList controller={controller} side={side} language={language} />
          <SideControls controller={controller} side={side} language={language} />
        </InterfaceDirectionView>
      </InterfaceLanguageProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: MAX_HALF_WIDTH },
  rotated: { transform: [{ rotate: '180deg' }] },
});

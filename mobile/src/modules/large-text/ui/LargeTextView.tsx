import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { FocusedStatusBar } from '../../../components/layout/FocusedStatusBar';
import { useSideInset } from '../../../components/layout/useSideInset';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../services/ServicesContext';
import type { LocalizedText } from '../../../state/sessionStore';
import { usePlayHaptic } from '../../../state/storeHooks';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { fitFontSize } from '../logic/fitFontSize';
import { ControlBar } from './ControlBar';
import { TEXT_PANE_PADDING, TextPane } from './TextPane';
import { WordMeasurer } from './WordMeasurer';

const HEADER_HEIGHT = 64;
const FOOTER_HEIGHT = 90;

export function LargeTextView(content: LocalizedText): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { keepAwake } = useServices();
  const playHaptic = usePlayHaptic();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const sideInset = useSideInset();
  const [widestWordEms, setWidestWordEms] = useState(0);
  const [selectedFontSize, setSelectedFontSize] = useState<number | null>(null);
  const [isFlipped, setIsFlipped] = useState(false);
  const fontSize =
    selectedFontSize ??
    fitFontSize({
      characterCount: content.text.length,
      widestWordEms,
      width: width - 2 * (sideInset + TEXT_PANE_PADDING),
      height: height - top - bottom - HEADER_HEIGHT - FOOTER_HEIGHT,
    });

  useFocusEffect(
    useCallback(() => {
      keepAwake.setKeepAwake(true);
      return () => keepAwake.setKeepAwake(false);
    }, [keepAwake]),
  );

  // The second tap of a double tap must not also close the screen below.
  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function flipText(): void {
    playHaptic('impact');
    setIsFlipped(!isFlipped);
  }

  return (
    <View
      role="main"
      onAccessibilityEscape={closeScreen}
      style={[
        styles.screen,
        { paddingTop: top, paddingBottom: bottom, paddingHorizontal: sideInset },
      ]}
    >
      <FocusedStatusBar />
      <View style={styles.header}>
        <AppText size={14} color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.hint}>
          {t('largeText.closeHint')}
        </AppText>
        <IconButton
          label={t('common.close')}
          icon="close"
          variant="neutral"
          onPress={closeScreen}
        />
      </View>
      <TextPane {...content} fontSize={fontSize} isFlipped={isFlipped} onTap={closeScreen} />
      <View style={styles.footer}>
        <ControlBar
          {...content}
          fontSize={fontSize}
          isFlipped={isFlipped}
          onChangeFontSize={setSelectedFontSize}
          onFlip={flipText}
        />
      </View>
      <WordMeasurer {...content} onMeasure={setWidestWordEms} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.lg,
  },
  hint: { flex: 1 },
  footer: {
    alignItems: 'center',
    height: FOOTER_HEIGHT,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable, type TouchableProps } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { Icon, type IconName } from '../../../components/text/Icon';
import type { LocalizedText } from '../../../state/sessionStore';
import { useTheme } from '../../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { getContentFontSize } from '../../../theme/typography';
import { useIsTablet } from '../../../theme/useIsTablet';
import type { Side } from '../logic/conversationTurn';
import { SIDE_COLORS } from './sideProps';

/** A tablet is read from across a table. */
const TABLET_FONT_SIZES = { emphasized: 36, main: 24, secondary: 18 } as const;

interface BubbleProps {
  /** The half that shows the bubble. */
  side: Side;
  speaker: Side;
  mainText: LocalizedText;
  secondaryText?: LocalizedText | null;
  icon?: IconName;
  isEmphasized?: boolean;
  /** Makes the bubble a button. */
  buttonProps?: TouchableProps;
}

export function Bubble({
  side,
  speaker,
  mainText,
  secondaryText,
  icon,
  isEmphasized = false,
  buttonProps,
}: BubbleProps): ReactNode {
  const { colors } = useTheme();
  const fontSizes = useIsTablet()
    ? TABLET_FONT_SIZES
    : ({ emphasized: getContentFontSize(mainText.text), main: 18, secondary: 14 } as const);
  const { main, onMain, onContainer } = SIDE_COLORS[side];
  const isOwn = speaker === side;
  const color = isOwn ? onMain : onContainer;
  const style = [
    styles.bubble,
    isOwn ? styles.own : styles.received,
    { backgroundColor: colors[isOwn ? main : 'navigationBarBackground'] },
  ];
  const content = (
    <>
      <View style={styles.texts}>
        <AppText
          language={mainText.language}
          size={isEmphasized ? fontSizes.emphasized : fontSizes.main}
          weight={isEmphasized ? 600 : 500}
          color={color}
        >
          {mainText.text}
        </AppText>
        {secondaryText && (
          <AppText language={secondaryText.language} size={fontSizes.secondary} color={color}>
            {secondaryText.text}
          </AppText>
        )}
      </View>
      {icon && <Icon name={icon} size={fontSizes.main} color={color} />}
    </>
  );
  return buttonProps ? (
    <Touchable {...buttonProps} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: SPACING.xs },
  received: { alignSelf: 'flex-start', borderBottomStartRadius: SPACING.xs },
  texts: { flexShrink: 1 },
});

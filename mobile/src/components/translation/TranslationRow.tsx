import { truncateText } from '@mafhoom/common/text/truncateText';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { FavouriteKind } from '../../state/favouritesStore';
import type { LocalizedText } from '../../state/sessionStore';
import { SPACING } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { StarButton } from './StarButton';

/** More than two lines can show. Laying out 10,000 characters per row would stall scrolling. */
const MAX_PREVIEW_LENGTH = 240;

export interface TranslationRowProps extends AccessibilityProps {
  caption: string;
  captionIcon?: IconName;
  source: LocalizedText;
  result: LocalizedText;
  favourite: { kind: FavouriteKind; refId: string };
  onPress: () => void;
}

function createPreview(text: string): string {
  return truncateText(text.trimStart(), MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ').trimEnd();
}

/** A text above its translation, with a caption and a star. The parent draws the background. */
export function TranslationRow({
  caption,
  captionIcon,
  source,
  result,
  favourite,
  ...touchableProps
}: TranslationRowProps): ReactNode {
  const sourcePreview = createPreview(source.text);
  const resultPreview = createPreview(result.text);
  return (
    <View>
      <Touchable
        label={`${sourcePreview}, ${resultPreview}`}
        accessibilityHint={caption}
        style={styles.row}
        {...touchableProps}
      >
        <View style={styles.captionRow}>
          {captionIcon && <Icon name={captionIcon} size={14} />}
          <AppText size={12} color="textSecondary" style={styles.caption}>
            {caption}
          </AppText>
        </View>
        <AppText language={source.language} weight={500} numberOfLines={2}>
          {sourcePreview}
        </AppText>
        <AppText language={result.language} color="primary" numberOfLines={2}>
          {resultPreview}
        </AppText>
      </Touchable>
      <View style={styles.star}>
        <StarButton {...favourite} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 24,
    paddingEnd: SPACING.xxxl,
  },
  caption: { flexShrink: 1 },
  star: { position: 'absolute', top: 0, end: 2 },
});

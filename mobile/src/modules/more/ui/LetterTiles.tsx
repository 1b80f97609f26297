import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { SHADOW, SPACING } from '../../../theme/tokens';
import { getFontStyle } from '../../../theme/typography';

/** An illustration of two overlapping tiles, with a Latin and an Arabic letter. */
export function LetterTiles({ tileSize }: { tileSize: number }): ReactNode {
  const styles = useStyles();
  const tileShape = { width: tileSize, height: tileSize, borderRadius: tileSize * 0.3 };
  return (
    <View aria-hidden style={[styles.frame, { width: tileSize * 1.7, height: tileSize * 1.7 }]}>
      <View style={[styles.tile, styles.latinTile, tileShape]}>
        <AppText
          language="en"
          color="primary"
          allowFontScaling={false}
          style={getFontStyle('en', tileSize / 2, 700)}
        >
          A
        </AppText>
      </View>
      {/* The padding centres a letter that hangs below the baseline. */}
      <View style={[styles.tile, styles.arabicTile, tileShape, { paddingBottom: tileSize / 6 }]}>
        <AppText
          language="ar"
          color="onPrimary"
          allowFontScaling={false}
          style={getFontStyle('ar', tileSize / 2, 700)}
        >
          ع
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignSelf: 'center', marginVertical: SPACING.sm },
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOW.card,
  },
  latinTile: {
    top: 0,
    start: 0,
    backgroundColor: colors.onPrimary,
    transform: [{ rotate: '-8deg' }],
  },
  arabicTile: {
    bottom: 0,
    end: 0,
    backgroundColor: colors.primary,
    transform: [{ rotate: '8deg' }],
  },
}));

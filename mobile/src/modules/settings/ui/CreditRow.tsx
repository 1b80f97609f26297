import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../../theme/tokens';
import type { Credit } from '../logic/credits';

/** Notices are quoted in English, so the row is left to right in both interfaces. */
export function CreditRow({ credit }: { credit: Credit }): ReactNode {
  const styles = useStyles();
  const { DirectionView } = useServices().layoutDirection;
  return (
    <DirectionView direction="ltr" accessible accessibilityLanguage="en" style={styles.row}>
      <View style={styles.titleRow}>
        <AppText language="en" weight={500} style={styles.name}>
          {credit.name}
        </AppText>
        <View style={styles.badge}>
          <AppText language="en" size={12} weight={500} color="textSecondary">
            {credit.licence}
          </AppText>
        </View>
      </View>
      <AppText language="en" size={14} color="textSecondary">
        {credit.holder}
      </AppText>
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  name: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
  },
}));

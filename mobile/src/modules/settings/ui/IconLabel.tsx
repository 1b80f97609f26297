import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/layout/IconTile';
import { AppText } from '../../../components/text/AppText';
import type { IconName } from '../../../components/text/Icon';
import { SPACING, type Tone } from '../../../theme/tokens';
import { useHasLargeFont } from '../../../theme/useHasLargeFont';

export interface IconLabelProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

/** `children` stand on the end side. A large font takes the room of the icon. */
export function IconLabel({ icon, tone, title, subtitle, children }: IconLabelProps): ReactNode {
  const hasLargeFont = useHasLargeFont();
  return (
    <View style={styles.row}>
      {!hasLargeFont && <IconTile icon={icon} tone={tone} />}
      <View style={styles.titles}>
        <AppText weight={500}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText size={14} weight={500} color="primary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});

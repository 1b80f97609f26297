import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SegmentedControl,
  type SegmentedControlProps,
} from '../../../components/controls/SegmentedControl';
import { AppText } from '../../../components/text/AppText';
import { SPACING } from '../../../theme/tokens';

export function ChoiceRow<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" weight={500}>
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { useIsTwoColumn } from '../../theme/useIsTwoColumn';

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  /** The pane that a one-column window shows. It keeps its state when the window rotates. */
  primaryPane: 'list' | 'detail';
}

export function SplitView({ list, detail, primaryPane }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const isTwoColumn = useIsTwoColumn();
  return (
    <View style={styles.panes}>
      {(isTwoColumn || primaryPane === 'list') && (
        <View style={isTwoColumn ? styles.listColumn : styles.pane}>{list}</View>
      )}
      {(isTwoColumn || primaryPane === 'detail') && <View style={styles.pane}>{detail}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listColumn: { width: '36%', minWidth: 340, borderEndWidth: 1, borderEndColor: colors.border },
}));

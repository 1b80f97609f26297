import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PageBlock } from '../../../services/TextRecognitionService';
import { usePlayHaptic } from '../../../state/storeHooks';
import { ThemeContext } from '../../../theme/ThemeContext';
import { THEMES } from '../../../theme/tokens';
import { getBlocks, getPageText, type ScanPage } from '../logic/scanState';
import { useWindowLayout } from '../logic/useWindowLayout';
import { PageActionOverlay, type PageAction } from './PageActionOverlay';
import { PageActions } from './PageActions';
import { PageNotices } from './PageNotices';
import { PageTextPane } from './PageTextPane';
import { PageToolbar } from './PageToolbar';
import { PageViewer } from './PageViewer';
import { PageWithoutText } from './PageWithoutText';
import { SentenceSheet } from './SentenceSheet';

/** The photo of `page` above or beside its actions, and the sheets that they open. */
export function PageWorkspace({ page }: { page: ScanPage }): ReactNode {
  const { isSideBySide, isTall } = useWindowLayout();
  const bottomInset = useSafeAreaInsets().bottom;
  const playHaptic = usePlayHaptic();
  const [tappedBlock, setTappedBlock] = useState<PageBlock | null>(null);
  const [action, setAction] = useState<PageAction | null>(null);
  const blocks = getBlocks(page);
  const selectedBlock = tappedBlock && blocks.includes(tappedBlock) ? tappedBlock : null;
  const isWithoutText =
    page.recognition.kind !== 'recognizing' && blocks.length === 0 && getPageText(page) === '';
  const hasRoomForActions = isTall || !selectedBlock;

  const selectBlock = useCallback(
    (blockId: string | null) => setTappedBlock(blocks.find(({ id }) => id === blockId) ?? null),
    [blocks],
  );

  useEffect(() => {
    if (selectedBlock) playHaptic('selection');
  }, [playHaptic, selectedBlock]);

  return (
    <View style={[styles.panes, isSideBySide && styles.row]}>
      <ThemeContext value={THEMES.dark}>
        <View style={[styles.photoPane, styles.darkBackground]}>
          <PageViewer
            key={page.id}
            page={page}
            selectedBlock={selectedBlock}
            onSelect={selectBlock}
          />
          {(isSideBySide || !selectedBlock) && <PageToolbar page={page} onAction={setAction} />}
        </View>
      </ThemeContext>
      <View
        style={[
          isSideBySide ? styles.sidePane : styles.bottomPane,
          !hasRoomForActions && styles.darkBackground,
          !selectedBlock && { paddingBottom: bottomInset },
        ]}
      >
        {isWithoutText && <PageWithoutText page={page} onTypeText={() => setAction('edit')} />}
        {!isWithoutText && hasRoomForActions && (
          <>
            {isSideBySide && (
              <PageTextPane
                key={page.id}
                page={page}
                selectedBlock={selectedBlock}
                onSelect={selectBlock}
              />
            )}
            <PageActions page={page} onAction={setAction}>
              {!selectedBlock && <PageNotices page={page} onSelect={selectBlock} />}
            </PageActions>
          </>
        )}
        {selectedBlock && (
          <SentenceSheet blocks={blocks} block={selectedBlock} onSelect={selectBlock} />
        )}
      </View>
      {action && <PageActionOverlay action={action} page={page} onClose={() => setAction(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  row: { flexDirection: 'row' },
  photoPane: { flex: 1 },
  darkBackground: { backgroundColor: THEMES.dark.colors.navigationBarBackground },
  bottomPane: { maxHeight: '64%' },
  sidePane: { width: '40%', minWidth: 340 },
});

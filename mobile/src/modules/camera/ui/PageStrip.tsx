import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, Image, StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { createThemedStyles, useTheme } from '../../../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { useScan } from '../logic/ScanContext';
import { getPageText, MAX_PAGE_COUNT, type ScanPage } from '../logic/scanState';

const THUMBNAIL_HEIGHT = 60;
const THUMBNAIL_RADIUS = 10;
const BORDER_WIDTH = 2;
const ITEM_WIDTH = TOUCH_TARGET_SIZE + SPACING.sm;

interface PageStripProps {
  /** The strip scrolls to this page or, without one, to the last page. */
  selectedPageId: string | null;
  isDisabled?: boolean;
  onSelect: (pageIndex: number) => void;
}

export function PageStrip({ selectedPageId, isDisabled, onSelect }: PageStripProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlatList<ScanPage>>(null);
  const [listWidth, setListWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const pages = useScan((state) => state.pages);
  const selectedIndex = pages.findIndex(({ id }) => id === selectedPageId);
  const visibleIndex = selectedIndex >= 0 ? selectedIndex : pages.length - 1;

  // A right-to-left list can compute an offset only once it knows both widths.
  useEffect(() => {
    if (visibleIndex < 0 || listWidth === 0 || contentWidth === 0) return;
    listRef.current?.scrollToIndex({ index: visibleIndex, viewPosition: 0.5 });
  }, [visibleIndex, listWidth, contentWidth]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={pages}
      initialNumToRender={MAX_PAGE_COUNT}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <View style={[styles.thumbnail, styles.placeholder]}>
          <Icon name="document-text-outline" size={20} />
        </View>
      }
      renderItem={({ item, index }) => (
        <PageThumbnail
          page={item}
          number={index + 1}
          isSelected={index === selectedIndex}
          isDisabled={isDisabled}
          onPress={() => onSelect(index)}
        />
      )}
    />
  );
}

interface PageThumbnailProps {
  page: ScanPage;
  number: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function PageThumbnail({
  page,
  number,
  isSelected,
  ...touchableProps
}: PageThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isRecognizing = page.recognition.kind === 'recognizing';
  const hasText = getPageText(page) !== '';
  const statusText = isRecognizing ? t('camera.recognizing') : t('camera.pageWithoutText');
  return (
    <Touchable
      label={t('camera.page', { number })}
      accessibilityHint={hasText ? undefined : statusText}
      accessibilityState={{ selected: isSelected }}
      aria-busy={isRecognizing}
      style={[styles.thumbnail, isSelected && styles.selected]}
      {...touchableProps}
    >
      <Image source={{ uri: page.image.uri }} resizeMethod="resize" style={styles.image} />
      {!hasText && (
        <View style={[styles.image, styles.status]}>
          {isRecognizing ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <Icon name="alert-circle" size={22} color="warning" />
          )}
        </View>
      )}
      <View style={[styles.badge, isSelected && styles.selectedBadge]}>
        <AppText language="en" size={12} weight={700} color="onPrimary" allowFontScaling={false}>
          {number}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1 },
  content: { paddingStart: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  thumbnail: {
    width: TOUCH_TARGET_SIZE,
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.transparent,
    borderRadius: THUMBNAIL_RADIUS,
  },
  placeholder: { borderStyle: 'dashed', borderColor: colors.outline },
  selected: { borderColor: colors.accent },
  image: {
    ...StyleSheet.absoluteFill,
    borderRadius: THUMBNAIL_RADIUS - BORDER_WIDTH,
    backgroundColor: colors.thumb,
  },
  status: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  badge: {
    position: 'absolute',
    top: -8,
    end: -6,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  selectedBadge: { backgroundColor: colors.accent },
}));

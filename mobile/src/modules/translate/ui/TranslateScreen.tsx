import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { ConnectionBanner } from '../../../components/feedback/ConnectionBanner';
import { Screen } from '../../../components/layout/Screen';
import { openFromTranslate } from '../../../components/translation/contentLinks';
import { SPACING } from '../../../theme/tokens';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';
import { useTranslateController } from '../logic/useTranslateController';
import { InputCard } from './InputCard';
import { LanguageBar } from './LanguageBar';
import { OutputPane } from './OutputPane';
import { RelatedContent } from './RelatedContent';

/** Minimum height of the input and result columns, as a fraction of the window height. */
const COLUMN_HEIGHT_FRACTION = 0.36;

export function TranslateScreen(): ReactNode {
  const { t } = useTranslation();
  const controller = useTranslateController();
  const isTwoColumn = useIsTwoColumn();
  const minHeight = Math.round(useWindowDimensions().height * COLUMN_HEIGHT_FRACTION);
  const paneStyle = isTwoColumn && { flex: 1, minHeight };
  return (
    <Screen title={t('titles.app')} actions={<HeaderActions />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        // The iPhone keyboard covers the tabs, and has no key that closes a multiline field.
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, isTwoColumn && styles.wideContent]}
      >
        <ConnectionBanner />
        <LanguageBar controller={controller} />
        <View style={[styles.panes, isTwoColumn && styles.columns]}>
          <InputCard controller={controller} style={paneStyle} />
          <OutputPane controller={controller} style={paneStyle} />
        </View>
        <RelatedContent controller={controller} />
      </ScrollView>
    </Screen>
  );
}

function HeaderActions(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        label={t('titles.history')}
        icon="time-outline"
        color="textSecondary"
        onPress={() => openFromTranslate('/more/history')}
      />
      <IconButton
        label={t('titles.favourites')}
        icon="star-outline"
        color="textSecondary"
        onPress={() => openFromTranslate('/more/favourites')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  wideContent: { gap: SPACING.lg, padding: SPACING.xxl },
  panes: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.lg },
});

import type { DictionaryEntry } from '@mafhoom/common/content/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { SpeakButton } from '../translation/SpeakButton';
import { Badge } from './Badge';
import { splitAtHeadword } from './splitAtHeadword';

/** The BCP-47 tag of an IPA transcription. It selects the system font, which has the symbols. */
const IPA_LANGUAGE = 'en-fonipa';
/** A longer word at 36 pt would break in a 320 dp window. */
const MAX_LARGE_WORD_LENGTH = 9;
const MAX_LARGE_MEANING_LENGTH = 24;
const MAX_DISPLAY_FONT_SCALE = 1.25;

interface EntryProps {
  entry: DictionaryEntry;
}

export function DictionaryEntryCards({ entry }: EntryProps): ReactNode {
  return (
    <>
      <WordCard entry={entry} />
      <MeaningCard entry={entry} />
      <ExampleCard entry={entry} />
    </>
  );
}

function WordCard({ entry: { word, ipa, pos } }: EntryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={[styles.row, styles.wordCard]}>
      <View style={styles.word}>
        <AppText
          role="heading"
          language="en"
          size={word.length > MAX_LARGE_WORD_LENGTH ? 26 : 36}
          weight={700}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          selectable
        >
          {word}
        </AppText>
        <View style={styles.row}>
          <AppText language={IPA_LANGUAGE} color="textSecondary">{`/${ipa}/`}</AppText>
          <Badge label={t(`partsOfSpeech.${pos}`)} />
        </View>
      </View>
      <SpeakButton text={word} language="en" label={t('dictionary.speakWord')} />
    </Card>
  );
}

function MeaningCard({ entry: { meaningAr } }: EntryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="tinted" style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" size={14} weight={600} color="primary">
          {t('dictionary.meaning')}
        </AppText>
        <SpeakButton
          text={meaningAr}
          language="ar"
          label={t('dictionary.speakMeaning')}
          variant="surface"
        />
      </View>
      <AppText
        language="ar"
        size={meaningAr.length > MAX_LARGE_MEANING_LENGTH ? 26 : 36}
        weight={600}
        color="onPrimaryContainer"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        selectable
      >
        {meaningAr}
      </AppText>
    </Card>
  );
}

function ExampleCard({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const [before, headword, after] = splitAtHeadword(entry);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" size={14} weight={600} color="textSecondary">
          {t('dictionary.example')}
        </AppText>
        <SpeakButton
          text={entry.exampleEn}
          language="en"
          label={t('dictionary.speakExample')}
          variant="tonal"
        />
      </View>
      <AppText language="en" size={18} selectable>
        {before}
        <AppText language="en" size={18} weight={700}>
          {headword}
        </AppText>
        {after}
      </AppText>
      <AppText language="ar" size={18} color="textSecondary" selectable>
        {entry.exampleAr}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  wordCard: { justifyContent: 'flex-end', paddingHorizontal: SPACING.xl },
  word: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});

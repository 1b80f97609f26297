import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalizedText } from '../../../state/sessionStore';
import { findLongestWords } from '../logic/findLongestWords';
import { MIN_FONT_SIZE } from '../logic/fitFontSize';
import { DisplayText } from './DisplayText';

interface WordMeasurerProps extends LocalizedText {
  onMeasure: (widestWordEms: number) => void;
}

/** Lays out the longest words invisibly, one per line, so that it is as wide as the widest. */
export const WordMeasurer = memo(function WordMeasurer({
  text,
  language,
  onMeasure,
}: WordMeasurerProps): ReactNode {
  return (
    <View
      aria-hidden
      testID="word-measurer"
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.width / MIN_FONT_SIZE)}
      style={styles.measurer}
    >
      <DisplayText language={language} fontSize={MIN_FONT_SIZE}>
        {findLongestWords(text, language).join('\n')}
      </DisplayText>
    </View>
  );
});

const styles = StyleSheet.create({
  measurer: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});

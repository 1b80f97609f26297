import type { LanguagePair } from '@mafhoom/common/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useFormatters } from '../../../i18n/formatters';
import { useHistory, usePlayHaptic } from '../../../state/storeHooks';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { getPairKey, listPairs } from '../logic/historyFilters';

interface PairFilterProps {
  /** Null for all pairs. */
  selectedPair: LanguagePair | null;
  onSelect: (pair: LanguagePair | null) => void;
}

function usePairFormatter(): (pair: LanguagePair | null) => string {
  const { t } = useTranslation();
  const { formatPair } = useFormatters();
  return (pair) => (pair ? formatPair(pair.source, pair.target) : t('history.allPairs'));
}

export function PairFilter({ selectedPair, onSelect }: PairFilterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = usePlayHaptic();
  const [isOpen, setIsOpen] = useState(false);
  const name = usePairFormatter()(selectedPair);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectPair(pair: LanguagePair | null): void {
    playHaptic('selection');
    setIsOpen(false);
    onSelect(pair);
  }

  return (
    <>
      <Touchable
        label={`${t('history.pairFilter')}: ${name}`}
        aria-expanded={isOpen}
        onPress={openSheet}
        style={[styles.row, styles.button, selectedPair && styles.selected]}
      >
        <AppText
          size={14}
          weight={600}
          color={selectedPair ? 'accent' : 'text'}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} color={selectedPair ? 'accent' : 'textSecondary'} />
      </Touchable>
      <BottomSheet isOpen={isOpen} title={t('history.pairFilter')} onClose={() => setIsOpen(false)}>
        <PairOptions selectedPair={selectedPair} onSelect={selectPair} />
      </BottomSheet>
    </>
  );
}

function PairOptions({ selectedPair, onSelect }: PairFilterProps): ReactNode {
  const styles = useStyles();
  const formatPairName = usePairFormatter();
  const entries = useHistory((state) => state.entries);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.options}>
      {[null, ...listPairs(entries)].map((pair) => {
        const isSelected = getPairKey(pair) === getPairKey(selectedPair);
        return (
          <Touchable
            key={getPairKey(pair)}
            role="radio"
            label={formatPairName(pair)}
            aria-checked={isSelected}
            onPress={() => onSelect(pair)}
            style={[styles.row, isSelected && styles.selected]}
          >
            <AppText weight={500} color={isSelected ? 'accent' : 'text'} style={styles.name}>
              {formatPairName(pair)}
            </AppText>
            {isSelected && <Icon name="checkmark-circle" color="accent" />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentContainer, backgroundColor: colors.accentContainer },
  name: { flexGrow: 1, flexShrink: 1 },
  options: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.xs },
}));

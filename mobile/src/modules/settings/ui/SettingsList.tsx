import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NavigationRow } from '../../../components/layout/NavigationRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../services/ServicesContext';
import { useSetting, useUpdateSettings } from '../../../state/storeHooks';
import { SPACING } from '../../../theme/tokens';
import { SETTINGS_PAGES, type SettingsPageName } from '../logic/settingsPages';
import { ChoiceRow } from './ChoiceRow';
import { EraseSection } from './EraseSection';
import { LanguageRow } from './LanguageRow';
import { ScrollColumn } from './ScrollColumn';
import { SpeechRateRow } from './SpeechRateRow';
import { ToggleRow } from './ToggleRow';

const THEME_VALUES = ['light', 'dark', 'auto'] as const;

interface SettingsListProps {
  /** The page in the other column, if there is one. */
  selectedPage: SettingsPageName | null;
  onOpenPage: (name: SettingsPageName) => void;
}

export function SettingsList({ selectedPage, onOpenPage }: SettingsListProps): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const selectedTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  return (
    <ScrollColumn>
      <RowGroup>
        <LanguageRow />
        <ChoiceRow
          label={t('settings.theme')}
          options={THEME_VALUES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={selectedTheme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </RowGroup>
      <RowGroup>
        <SpeechRateRow />
        <ToggleRow setting="autoSpeak" icon="chatbubbles-outline" />
        <ToggleRow setting="haptics" icon="pulse-outline" />
      </RowGroup>
      <RowGroup>
        {SETTINGS_PAGES.map(({ name, icon }) => (
          <NavigationRow
            key={name}
            icon={icon}
            tone="tertiary"
            title={t(`settings.${name}`)}
            isSelected={name === selectedPage}
            onPress={() => onOpenPage(name)}
          />
        ))}
      </RowGroup>
      <EraseSection />
      <View style={styles.footer}>
        <AppText size={14} color="textSecondary" isCentered>
          {t('settings.machineNote')}
        </AppText>
        <AppText size={12} weight={500} color="textSecondary" isCentered>
          {t('settings.version', { version: appVersion })}
        </AppText>
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});

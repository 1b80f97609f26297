import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { SPACING } from '../../../theme/tokens';
import { AudioConsent } from './AudioConsent';
import { IconLabel, type IconLabelProps } from './IconLabel';
import { ScrollColumn } from './ScrollColumn';
import { SummaryCard } from './SummaryCard';
import { TitledGroup } from './TitledGroup';

const SENT_DATA = [
  { name: 'text', icon: 'language-outline' },
  { name: 'audio', icon: 'mic-outline' },
  { name: 'voices', icon: 'volume-high-outline' },
  { name: 'metrics', icon: 'stats-chart-outline' },
] as const;

const LOCAL_DATA = [
  { name: 'photos', icon: 'images-outline' },
  { name: 'saved', icon: 'lock-closed-outline' },
] as const;

export function PrivacyPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollColumn>
      <SummaryCard title={t('privacy.summaryTitle')} message={t('privacy.summary')} />
      <TitledGroup title={t('privacy.sentHeading')}>
        {SENT_DATA.map(({ name, icon }) => (
          <DataRow
            key={name}
            icon={icon}
            title={t(`privacy.${name}Title`)}
            subtitle={t(`privacy.${name}Recipient`)}
            detail={t(`privacy.${name}Detail`)}
          >
            {name === 'audio' && <AudioConsent />}
          </DataRow>
        ))}
      </TitledGroup>
      <TitledGroup title={t('privacy.keptHeading')}>
        {LOCAL_DATA.map(({ name, icon }) => (
          <DataRow
            key={name}
            icon={icon}
            tone="accent"
            title={t(`privacy.${name}Title`)}
            detail={t(`privacy.${name}Detail`)}
          />
        ))}
      </TitledGroup>
    </ScrollColumn>
  );
}

function DataRow({
  detail,
  children,
  ...labelProps
}: IconLabelProps & { detail: string }): ReactNode {
  return (
    <View style={styles.row}>
      <IconLabel {...labelProps} />
      <AppText size={14} color="textSecondary">
        {detail}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, padding: SPACING.lg },
});

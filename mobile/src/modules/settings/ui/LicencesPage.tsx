import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../../components/layout/NavigationRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { AppText } from '../../../components/text/AppText';
import { CREDIT_SECTIONS } from '../logic/credits';
import licenceTexts from '../logic/licenceTexts.json';
import { CreditRow } from './CreditRow';
import { ScrollColumn } from './ScrollColumn';
import { SummaryCard } from './SummaryCard';
import { TitledGroup } from './TitledGroup';

export function LicencesPage(): ReactNode {
  const { t } = useTranslation();
  // The sheet keeps its licence while it fades out.
  const [sheet, setSheet] = useState({ isOpen: false, licence: licenceTexts[0] });
  return (
    <>
      <ScrollColumn>
        <SummaryCard title={t('licences.contentTitle')} message={t('licences.contentNote')} />
        {CREDIT_SECTIONS.map(({ name, credits }) => (
          <TitledGroup key={name} title={t(`licences.${name}`)}>
            {credits.map((credit) => (
              <CreditRow key={credit.name} credit={credit} />
            ))}
          </TitledGroup>
        ))}
        <TitledGroup title={t('licences.texts')}>
          {licenceTexts.map((licence) => (
            <NavigationRow
              key={licence.title}
              icon="document-text-outline"
              tone="tertiary"
              title={licence.title}
              onPress={() => setSheet({ isOpen: true, licence })}
            />
          ))}
        </TitledGroup>
      </ScrollColumn>
      <BottomSheet
        isOpen={sheet.isOpen}
        title={sheet.licence.title}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      >
        <ScrollColumn>
          {sheet.licence.paragraphs.map((paragraph) => (
            <AppText key={paragraph} language="en" size={14}>
              {paragraph}
            </AppText>
          ))}
        </ScrollColumn>
      </BottomSheet>
    </>
  );
}

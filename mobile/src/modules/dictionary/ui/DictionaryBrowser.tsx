import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { SplitView } from '../../../components/layout/SplitView';
import { StarButton } from '../../../components/translation/StarButton';
import { loadDictionary } from '../../../state/loadDictionary';
import { WordDetail } from './WordDetail';
import { WordList, type WordListProps } from './WordList';

/** One column shows the entry `selectedId` if it exists, and otherwise the list. */
export function DictionaryBrowser({
  onBack,
  ...listProps
}: WordListProps & { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const entry = loadDictionary().find(({ id }) => id === listProps.selectedId);
  return (
    <Screen
      title={t('titles.dictionary')}
      onBack={onBack}
      actions={entry && <StarButton kind="word" refId={entry.id} />}
    >
      <SplitView
        primaryPane={entry ? 'detail' : 'list'}
        list={<WordList {...listProps} />}
        detail={<WordDetail entry={entry} onSelect={listProps.onSelect} />}
      />
    </Screen>
  );
}

export { DictionaryEntryScreen as default } from '../../../../modules/dictionary/ui/DictionaryEntryScreen';

export { default } from '@/screens/phrase-list/PhraseListScreen';

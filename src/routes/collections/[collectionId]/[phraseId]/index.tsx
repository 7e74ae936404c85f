export { default } from '@/screens/phrase-view/PhraseViewScreen';

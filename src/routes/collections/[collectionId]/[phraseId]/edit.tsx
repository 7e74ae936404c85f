export { default } from '@/screens/phrase-editor/PhraseEditorScreen';

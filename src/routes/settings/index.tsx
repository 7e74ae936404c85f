export { default } from '@/screens/settings/PreferencesScreen';

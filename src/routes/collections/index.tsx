export { default } from '@/screens/collections/CollectionsScreen';

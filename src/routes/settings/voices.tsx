export { default } from '@/screens/settings/VoicesScreen';

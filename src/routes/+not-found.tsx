export { default } from '@/screens/launch/UnknownLinkScreen';

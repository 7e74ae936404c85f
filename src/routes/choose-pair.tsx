export { default } from '@/screens/choose-pair/ChoosePairScreen';

export { AlphabetScreen as default } from '@/screens/alphabet/AlphabetScreen';

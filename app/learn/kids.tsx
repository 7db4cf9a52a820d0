export { KidsAlphabetScreen as default } from '@/screens/alphabet/KidsAlphabetScreen';

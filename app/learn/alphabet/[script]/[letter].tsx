export { LetterScreen as default } from '@/screens/alphabet/LetterScreen';

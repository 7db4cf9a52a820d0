export { WordScreen as default } from '@/screens/words/WordScreen';

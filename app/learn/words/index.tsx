export { WordBankScreen as default } from '@/screens/words/WordBankScreen';

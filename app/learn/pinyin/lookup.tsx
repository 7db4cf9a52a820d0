export { LookupScreen as default } from '@/screens/pinyin/LookupScreen';

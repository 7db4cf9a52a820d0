export { PinyinScreen as default } from '@/screens/pinyin/PinyinScreen';

export { TextbookScreen as default } from '@/screens/pinyin/textbook/TextbookScreen';

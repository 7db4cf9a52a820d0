export { TextbookPageScreen as default } from '@/screens/pinyin/textbook/TextbookPageScreen';

export { TableScreen as default } from '@/screens/pinyin/tables/TableScreen';

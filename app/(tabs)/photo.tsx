export { PhotoScreen as default } from '@/screens/photo/PhotoScreen';

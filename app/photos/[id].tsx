export { PhotoJobScreen as default } from '@/screens/photo/PhotoJobScreen';

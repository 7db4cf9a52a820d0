export { BlendingScreen as default } from '@/screens/pinyin/blending/BlendingScreen';

export { MemoriseScreen as default } from '@/screens/words/MemoriseScreen';

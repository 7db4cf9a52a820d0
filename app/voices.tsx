export { VoicesScreen as default } from '@/screens/settings/VoicesScreen';

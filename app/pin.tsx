export { PinSettingsScreen as default } from '@/screens/account/PinSettingsScreen';

export { CalendarScreen as default } from '@/screens/learn/CalendarScreen';

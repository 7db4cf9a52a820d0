export { DailyStudyScreen as default } from '@/screens/words/DailyStudyScreen';

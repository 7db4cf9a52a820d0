export { HistoryEntryScreen as default } from '@/screens/history/HistoryEntryScreen';

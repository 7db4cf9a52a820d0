export { DialogueListScreen as default } from '@/screens/dialogues/DialogueListScreen';

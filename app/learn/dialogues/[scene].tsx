export { DialogueScreen as default } from '@/screens/dialogues/DialogueScreen';

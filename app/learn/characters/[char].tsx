export { CharacterScreen as default } from '@/screens/characters/CharacterScreen';

export { CharacterListScreen as default } from '@/screens/characters/CharacterListScreen';

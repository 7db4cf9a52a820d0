export { ExerciseScreen as default } from '@/screens/pinyin/exercises/ExerciseScreen';

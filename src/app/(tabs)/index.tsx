export { HomeScreen as default } from '@/features/study/screens/HomeScreen';

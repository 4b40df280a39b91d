export { RoundScreen as default } from '@/features/study/screens/RoundScreen';

export { TodayScreen as default } from '@/features/study/screens/TodayScreen';

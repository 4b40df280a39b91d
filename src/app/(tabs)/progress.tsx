export { ProgressScreen as default } from '@/features/progress/screens/ProgressScreen';

export { PlanScreen as default } from '@/features/plan/screens/PlanScreen';

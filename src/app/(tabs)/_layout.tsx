export { TabBar as default } from '@/features/shell/components/TabBar';

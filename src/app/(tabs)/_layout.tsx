export { TabBar as default } from '@/shell/TabBar';

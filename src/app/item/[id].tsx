export { ItemScreen as default } from '@/features/items/screens/ItemScreen';

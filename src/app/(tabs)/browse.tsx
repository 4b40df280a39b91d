export { BrowseScreen as default } from '@/features/browse/screens/BrowseScreen';

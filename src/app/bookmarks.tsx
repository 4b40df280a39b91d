export { BookmarksScreen as default } from '@/features/browse/screens/BookmarksScreen';

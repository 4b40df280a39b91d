export { LockedScreen as default } from '@/features/account/screens/LockedScreen';

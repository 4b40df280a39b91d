export { SignInReturnScreen as default } from '@/features/account/screens/SignInReturnScreen';

export { PaywallScreen as default } from '@/features/account/screens/PaywallScreen';

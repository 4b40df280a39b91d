export { SettingsTab as default } from '@/features/settings/screens/SettingsTab';

export { LanguageScreen as default } from '@/features/settings/components/LanguageScreen';

export { SpotScreen as default } from '@/features/spotPage/components/SpotScreen';

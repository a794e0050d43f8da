export { WidgetsScreen as default } from '@/features/widgets/components/WidgetsScreen';

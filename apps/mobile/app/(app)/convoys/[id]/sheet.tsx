export { RouteSheetScreen as default } from '@/features/convoy/RouteSheetScreen';

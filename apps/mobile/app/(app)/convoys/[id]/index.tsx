export { ConvoyScreen as default } from '@/features/convoy/ConvoyScreen';

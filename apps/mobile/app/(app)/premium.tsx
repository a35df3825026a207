export { PremiumScreen as default } from '@/features/premium/PremiumScreen';

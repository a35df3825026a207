export { FindDriversScreen as default } from '@/features/profile/PeopleScreens';

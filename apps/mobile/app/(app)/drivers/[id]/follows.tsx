export { FollowsScreen as default } from '@/features/profile/PeopleScreens';

export { AdminNavigator as default } from '@/features/admin/components/AdminNavigator';

// An admin screen opened by a link gets the admin home screen beneath it.
export const unstable_settings = { anchor: 'index' };

export { AccountLayout as default } from '@/app-root/account-layout';

export const unstable_settings = { anchor: '(tabs)' };

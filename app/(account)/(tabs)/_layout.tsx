export { TabsLayout as default } from '@/app-root/tabs-layout';

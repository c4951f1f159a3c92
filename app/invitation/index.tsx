export { PasteLinkScreen as default } from '@/features/consultation/paste-link-screen';

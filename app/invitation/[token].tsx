export { InvitationScreen as default } from '@/features/consultation/invitation-screen';

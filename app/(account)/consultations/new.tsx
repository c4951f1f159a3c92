export { NewConsultationScreen as default } from '@/features/schedule/forms/new-consultation-screen';

export { SkeletonList as default } from '@/components/skeleton';

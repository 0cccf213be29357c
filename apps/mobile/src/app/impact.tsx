export { ImpactScreen as default } from '@/features/impact/impact-screen';

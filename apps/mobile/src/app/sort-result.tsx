export { SortResultScreen as default } from '@/features/scan/sort-result-screen';

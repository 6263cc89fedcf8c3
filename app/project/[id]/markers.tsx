export { MarkersScreen as default } from '@/components/lists/MarkersScreen';

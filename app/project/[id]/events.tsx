export { EventsScreen as default } from '@/components/lists/EventsScreen';

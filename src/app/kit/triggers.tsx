export { TriggerFiltersScreen as default } from '@/features/kit/triggers/trigger-filters-screen';

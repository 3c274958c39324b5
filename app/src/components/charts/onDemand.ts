import { loadOnDemand } from '@/components/loadOnDemand';

// One download for all, since they share the drawing library.
const load = () => import('./all');

export const CategoryStrength = loadOnDemand(load, 'CategoryStrength');
export const PointsRace = loadOnDemand(load, 'PointsRace');
export const PriceScatter = loadOnDemand(load, 'PriceScatter');
export const SpendByRole = loadOnDemand(load, 'SpendByRole');

export { CategoryStrength } from './CategoryStrength';
export { PointsRace } from './PointsRace';
export { PriceScatter } from './PriceScatter';
export { SpendByRole } from './SpendByRole';

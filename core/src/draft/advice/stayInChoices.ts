const SHARES_OF_WORTH = [0.6, 0.8, 1.2, 1.5, 2];
const SMALL_RAISES = [5, 10];
const MOST_CHOICES = 6;

const rounded = (amount: number) => Math.round(amount / 5) * 5;

/** Limits worth offering on a lot, lowest first: round amounts about the suggested price, or above a price that has passed it. */
export function stayInChoices(price: number, suggested: number, maximum: number): number[] {
  const worth = Math.max(price, suggested);
  const aboutWorth = [suggested, ...SHARES_OF_WORTH.map((share) => rounded(worth * share))].filter(
    (amount) => amount > price,
  );
  const amounts = [...aboutWorth, ...SMALL_RAISES.map((raise) => rounded(worth + raise))]
    .map((amount) => Math.min(amount, maximum))
    .filter((amount) => amount > price);
  return [...new Set(amounts)].slice(0, MOST_CHOICES).sort((a, b) => a - b);
}

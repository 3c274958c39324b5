/**
 * Names for a narrow place that cuts them after `room` letters. Those that would then look the same
 * lose the start that they share: "Mumbai Mavericks B" becomes "Mum…B".
 */
export function distinctNames(names: readonly string[], room: number): string[] {
  const letters = names.map((name) => [...name]);
  return letters.map((own) => {
    const shared = Math.max(0, ...letters.map((other) => (other === own ? 0 : sharedStart(own, other))));
    if (own.length <= room || shared < room - 1) return own.join('');
    const wordAt = own.lastIndexOf(' ', Math.min(shared, own.length - 1)) + 1;
    const from = shared - wordAt < room - KEPT - 2 ? wordAt : shared - 1;
    return `${own.slice(0, KEPT).join('')}…${own.slice(from).join('')}`;
  });
}

const KEPT = 3;

function sharedStart(one: string[], other: string[]): number {
  const differsAt = one.findIndex((letter, at) => letter !== other[at]);
  return differsAt < 0 ? one.length : differsAt;
}

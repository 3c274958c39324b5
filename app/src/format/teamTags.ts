function initialsOf(name: string): string {
  const [first = [], second] = name.split(/\s+/).map((word) => [...word]);
  return (second ? [first[0], second[0]] : first.slice(0, 2)).join('').toUpperCase();
}

const startOf = (name: string) => [...name].slice(0, 3).join('').trim();

const ifUnique = (tags: string[], index: number) =>
  tags.filter((tag) => tag === tags[index]).length === 1 ? tags[index] : undefined;

/** Two or three characters for each team, in slot order: its initials, or else how it starts, or else its slot. */
export function teamTags(names: readonly string[]): string[] {
  const [initials, starts] = [names.map(initialsOf), names.map(startOf)];
  return names.map(
    (name, index) => ifUnique(initials, index) ?? ifUnique(starts, index) ?? `${[...name][0]}${index + 1}`,
  );
}

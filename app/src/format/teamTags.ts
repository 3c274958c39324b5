function initialsOf(name: string): string {
  const [first = [], second] = name.split(/\s+/).map((word) => [...word]);
  return (second ? [first[0], second[0]] : first.slice(0, 2)).join('').toUpperCase();
}

/** Two or three characters for each team, in slot order. Those that would be alike take their slot's number. */
export function teamTags(names: readonly string[]): string[] {
  const initials = names.map(initialsOf);
  return initials.map((tag, index) =>
    initials.indexOf(tag) === initials.lastIndexOf(tag) ? tag : `${[...tag][0]}${index + 1}`,
  );
}

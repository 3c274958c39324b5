const PROGRESS_MS = { terminal: 100, log: 2000 };

/** Remarks go to standard error, so that results can be piped. */
export function remark(...lines: string[]): void {
  for (const line of lines) console.error(line);
}

export const printJson = (rows: unknown[]) =>
  console.log(`[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`);

export const utcText = (instant: number) =>
  `${new Date(instant).toISOString().slice(0, 16).replace('T', ' ')} UTC`;

/** Rows in columns, headed by their keys. */
export function printTable(rows: Record<string, string | number | null>[], ifEmpty = ''): void {
  const [first] = rows;
  if (!first) return console.log(ifEmpty);
  const headings = Object.keys(first);
  const lines = [headings, ...rows.map((row) => headings.map((heading) => String(row[heading] ?? '')))];
  const widths = headings.map((_, column) => Math.max(...lines.map((cells) => cells[column]?.length ?? 0)));
  const align = (cells: string[]) => cells.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join('  ');
  console.log(lines.map((cells) => align(cells).trimEnd()).join('\n'));
}

/** A line that redraws itself on a terminal, and is written only now and then to a log. Empty text clears it. */
export function statusLine(): (text: string) => void {
  const { stderr } = process;
  let shownAt = performance.now();
  return (text) => {
    if (text && performance.now() - shownAt < PROGRESS_MS[stderr.isTTY ? 'terminal' : 'log']) return;
    shownAt = performance.now();
    if (!stderr.isTTY) return void (text && remark(text));
    stderr.clearLine(0);
    stderr.write(`${text}\r`);
  };
}

export function progress(task: string): (done: number, total: number) => void {
  const show = statusLine();
  return (done, total) => show(done < total ? `${task}: ${done} of ${total}` : '');
}

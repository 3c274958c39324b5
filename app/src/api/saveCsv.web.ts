import type { CsvFile } from '@fcl/core/protocol/draftResults';

export async function saveCsv({ fileName, csv }: CsvFile): Promise<void> {
  const href = `data:text/csv;charset=utf-8,${encodeURIComponent(csv)}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

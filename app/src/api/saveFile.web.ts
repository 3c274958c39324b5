export async function saveFile(fileName: string, mimeType: string, text: string): Promise<void> {
  const href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

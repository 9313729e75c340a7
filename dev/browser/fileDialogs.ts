/** Resolves to an empty array when the user cancels. */
export function chooseFiles(options: { accept?: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

export async function downloadFile(uri: string): Promise<void> {
  const href = URL.createObjectURL(await (await fetch(uri)).blob());
  Object.assign(document.createElement('a'), { href, download: uri.split('/').at(-1) }).click();
}

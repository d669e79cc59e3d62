/** A download leaves no copy with the app. */
export const removeSharedFiles = () => undefined;

export function shareFile(name: string, mimeType: string, text: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

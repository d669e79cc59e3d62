/** A browser holds each copy behind a blob address until the page closes. */
export function removePhotoCopies(copies: { uri?: string }[] = []) {
  for (const { uri } of copies) if (uri) URL.revokeObjectURL(uri);
}

/** In a browser, React Navigation sets the document title to the route name. */
export function pinDocumentTitle(): void {
  const { title } = document;
  Object.defineProperty(document, 'title', { get: () => title, set: () => undefined });
}

/** `{size: 'M', color: 'Red'}` reads "M / Red". A product without variants gives ''. */
export function variantLabel(
  attributes: Record<string, string> | null,
): string {
  return Object.values(attributes ?? {}).join(' / ');
}

/** Most desktop browsers have no share sheet, and every one has a clipboard. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}

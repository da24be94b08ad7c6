/** Throws an error whose `code`, the only part that is logged, holds the HTTP status. */
export async function assertSuccess(response: Response): Promise<void> {
  if (!response.ok) {
    await response.body?.cancel();
    const code = `HTTP_${response.status}`;
    throw Object.assign(new Error(`The upstream engine answered ${code}.`), { code });
  }
}

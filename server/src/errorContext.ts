/** Rejects with `message`, which names the setting to check, and the original error as `cause`. */
export async function addErrorContext<Result>(message: string, operation: Promise<Result>) {
  try {
    return await operation;
  } catch (cause) {
    throw new Error(message, { cause });
  }
}

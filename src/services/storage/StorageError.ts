type StorageErrorCode = 'openFailed' | 'newerSchema' | 'readFailed' | 'writeFailed';

/** A database failure. After `writeFailed`, the transaction has been rolled back. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly code: StorageErrorCode,
    cause: unknown,
  ) {
    super(`Storage operation ended with ${code}: ${String(cause)}`, { cause });
  }
}

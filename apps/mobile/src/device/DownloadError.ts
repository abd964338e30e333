export type DownloadFailureReason = 'network' | 'status' | 'storage' | 'cancelled';

/** A failed download to a file. `status` is the HTTP status when `reason` is `status`. */
export class DownloadError extends Error {
  readonly reason: DownloadFailureReason;
  readonly status?: number;

  constructor(url: string, reason: DownloadFailureReason, status?: number) {
    super(`Download of url ${url} failed with reason ${reason}${status ? ` ${status}` : ''}`);
    this.reason = reason;
    this.status = status;
  }
}

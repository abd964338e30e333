import type { ApiErrorCode, FieldErrors } from '@kerasma/shared';

export interface Fault {
  /** The wait before the request takes effect. `Infinity` hangs until the client aborts. */
  delayMs?: number;
  /** The wait between the end of the upload and the response. */
  processingDelayMs?: number;
  /**
   * An API error code responds with that error and its status. `network` never reaches the server,
   * `lostResponse` applies the request and then fails like `network`, and `captivePortal` responds with
   * 200 and the HTML sign-in page of a Wi-Fi network.
   */
  failure?: ApiErrorCode | 'network' | 'lostResponse' | 'captivePortal';
  fieldErrors?: FieldErrors;
}

/** Faults by route name. The name `*` matches every route that has no fault of its own. */
export class FaultRegistry {
  private readonly faults = new Map<string, Fault>();
  private readonly queuedFaults: { route: string; fault: Fault }[] = [];

  setFault(route: string, fault: Fault) {
    this.faults.set(route, fault);
  }

  queueFault(route: string, fault: Fault) {
    this.queuedFaults.push({ route, fault });
  }

  clearFaults() {
    this.faults.clear();
    this.queuedFaults.length = 0;
  }

  takeFault(route: string): Fault {
    const index = this.queuedFaults.findIndex(queued => queued.route === route || queued.route === '*');
    const [queued] = index === -1 ? [] : this.queuedFaults.splice(index, 1);
    return queued?.fault ?? this.faults.get(route) ?? this.faults.get('*') ?? {};
  }
}

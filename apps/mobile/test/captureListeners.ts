interface MockedEmitter {
  addEventListener: (...parameters: never[]) => unknown;
}

/** Records the listeners of `eventType` on a module that the Jest preset mocks. Returns their emit function. */
export function captureListeners<Event>(emitter: MockedEmitter, eventType: string): (event: Event) => void {
  const listeners = new Set<(event: Event) => void>();
  (emitter.addEventListener as jest.Mock).mockImplementation(
    (type: string, listener: (event: Event) => void) => {
      if (type === eventType) listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  );
  return event => listeners.forEach(listener => listener(event));
}

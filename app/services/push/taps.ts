let listener: ((id: string) => void) | undefined;
let waiting: string | undefined;

/** A tap can start the app, so it is held until something listens. */
export function reportTap(id: string | undefined): void {
  if (id && listener) {
    listener(id);
  } else {
    waiting = id ?? waiting;
  }
}

export function listenForTaps(next: (id: string) => void): () => void {
  listener = next;
  reportTap(waiting);
  waiting = undefined;
  return () => {
    listener = undefined;
  };
}

let current = {abandoned: false};

/** Taken when a request starts, and checked when its answer comes. */
export const requestTicket = (): Readonly<typeof current> => current;

/** No request that starts before `work` ends gets its answer, so none can be stored afterwards. */
export async function abandoningRequests(
  work: () => Promise<void>,
): Promise<void> {
  current.abandoned = true;
  try {
    await work();
  } finally {
    current = {abandoned: false};
  }
}

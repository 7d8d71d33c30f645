export const SERVER_URL: string = window.location.origin;

/** The page itself came from there. */
export const SERVER_IS_SAFE: boolean = true;

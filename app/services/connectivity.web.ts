import type * as Native from './connectivity';

/** The query client follows the browser's own focus and network events. */
export const followConnectivity: typeof Native.followConnectivity = () => {};

/** The browser draws the city's own outlines, which need no key. */
export const MAP_AVAILABLE: boolean = true;

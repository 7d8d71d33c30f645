/** Links come from the city's data, so only web addresses are opened or written. */
export const isWebLink = (url: string | undefined): url is string =>
  /^https?:\/\/[^\s/]\S*$/i.test(url ?? '');

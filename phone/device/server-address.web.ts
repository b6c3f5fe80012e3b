/** The server that served the page. */
export const SERVER_ADDRESS: string = window.location.origin;

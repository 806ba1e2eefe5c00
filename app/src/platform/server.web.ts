export const defaultServerUrl: string = window.location.origin;

/** A page that itself came over plain HTTP, as the local demo does. */
export const allowsPlainHttp: boolean = window.location.protocol === 'http:';

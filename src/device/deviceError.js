/** An adapter failure. Screens choose their message by `code`. */
export class DeviceError extends Error {
  constructor(code, message, { cause, status } = {}) {
    super(message, { cause });
    this.name = 'DeviceError';
    this.code = code;
    this.status = status;
  }
}

/** Returns a rejection handler that rethrows a library's error as a DeviceError with `code`. */
export const rethrowAs = (code) => (error) => {
  throw error instanceof DeviceError
    ? error
    : new DeviceError(code, error.message, { cause: error });
};

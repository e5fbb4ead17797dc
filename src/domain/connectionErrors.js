/** Whether the request got no reply at all. */
export const isConnectionError = (error) => ['network_error', 'timeout'].includes(error?.code);

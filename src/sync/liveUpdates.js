const RECONNECT_DELAYS_MS = [1_000, 2_000, 5_000, 15_000];
const CONNECT_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;
// The token was refused, or its user is no longer a member.
const REFUSAL_CLOSE_CODES = [4401, 4403];

/**
 * Keeps a WebSocket to the server open. The token goes in the first message, because a URL would
 * be logged. `onMessage` gets each parsed message, and `onRefused` is called when the server
 * refuses the connection.
 */
export const connectLiveUpdates = ({ apiUrl, token, openSocket, onMessage, onRefused }) => {
  let socket = null;
  let timer;
  let failureCount = 0;

  const setTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const disconnect = () => {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  };

  const connect = () => {
    if (socket) return;

    const scheduleReconnect = () => {
      disconnect();
      const delayMs = RECONNECT_DELAYS_MS[Math.min(failureCount, RECONNECT_DELAYS_MS.length - 1)];
      failureCount += 1;
      // The jitter spreads the phones' requests after a server restart.
      setTimer(connect, delayMs * (0.5 + Math.random() / 2));
    };

    socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    setTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event) => {
      failureCount = 0;
      setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      onMessage(JSON.parse(event.data));
    };
    socket.onclose = (event) => {
      if (REFUSAL_CLOSE_CODES.includes(event.code)) {
        disconnect();
        onRefused();
      } else {
        scheduleReconnect();
      }
    };
  };

  connect();
  return { connect, disconnect };
};

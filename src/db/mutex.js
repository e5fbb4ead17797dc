/** Returns a function that runs asynchronous tasks one at a time, in the order of its calls. */
export const createMutex = () => {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
};

export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs tasks one at a time, in order. A rejected task does not stop later ones. */
export const createTaskQueue = (): EnqueueTask => {
    let lastTask = Promise.resolve();
    return (task) => {
        lastTask = lastTask.then(task, task);
        return lastTask;
    };
};

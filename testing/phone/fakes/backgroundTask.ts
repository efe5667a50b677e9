import { nativeCall, phone } from '../phone';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

/** Registering again leaves the interval as it is. */
export const registerTaskAsync = nativeCall((name, options) => {
  if (!phone.process.tasks.has(name)) throw new Error(`Task '${name}' is not defined`);
  phone.wakeUpTask ??= { name, options };
});

export const unregisterTaskAsync = nativeCall(() => void (phone.wakeUpTask = undefined));

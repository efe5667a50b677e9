import { nativeCall, phone } from '../phone';

const registered = (name) => [phone.drivingTask, phone.wakeUpTask].find((task) => task?.name === name);

export const defineTask = (name, run) => void phone.process.tasks.set(name, run);

export const isTaskRegisteredAsync = nativeCall((name) => registered(name) !== undefined);

export const getTaskOptionsAsync = nativeCall((name) => registered(name)?.options ?? null);

import { nativeCall, phone } from '../phone';

export const defineTask = (name, run) => void phone.process.tasks.set(name, run);

export const isTaskRegisteredAsync = nativeCall((name) => phone.drivingTask?.name === name);

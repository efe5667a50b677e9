// A browser gives no positions to a hidden page, so there is no task and no permission to ask for.

export const readAlwaysPermission = async (): Promise<undefined> => undefined;
export const requestAlwaysPermission = readAlwaysPermission;
export const startDrivingTask = async (): Promise<void> => undefined;
export const isDrivingTaskRunning = async (): Promise<boolean> => false;
export const stopDrivingTask = isDrivingTaskRunning;
